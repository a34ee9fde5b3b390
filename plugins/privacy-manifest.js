// docs/store-submission.md gives the same answers for the stores' forms.
const SERVER_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'PreciseLocation',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'OtherFinancialInfo',
  'ProductInteraction',
];
const CRASHLYTICS_DATA_TYPES = ['CrashData', 'OtherDiagnosticData'];

// The reasons in the linked libraries' own manifests, and 1C8F.1 for the App Group's UserDefaults,
// which expo-widgets uses without declaring it.
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

exports.buildPrivacyManifest = function buildPrivacyManifest({ hasFirebase }) {
  const dataTypes = [...SERVER_DATA_TYPES, ...(hasFirebase ? CRASHLYTICS_DATA_TYPES : [])];
  return {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: dataTypes.map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
      ([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      }),
    ),
  };
};
