import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import styled from 'styled-components/native';
import { array, object, string } from 'yup';

import { Caption, ErrorText } from '@/components/app-text';
import { CheckboxMark } from '@/components/checkbox-mark';
import { EditorSheet } from '@/components/editor-sheet';
import { FormDateField } from '@/components/fields/date-field';
import { FormTextField } from '@/components/fields/text-field';
import { Column } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { Touchable } from '@/components/touchable';
import { TEXT_LIMITS } from '@/constants/limits';
import { getColor, getSpacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-now';
import { buildOptionalTextSchema } from '@/utils/validation';

import { TileRow } from '../tile-row';
import type { GroupValues, PhotoGroup } from './photo-groups';

const COLUMN_COUNT = 3;

const schema = object({
  title: buildOptionalTextSchema(TEXT_LIMITS.memoryTitle),
  happenedOn: string().required(() => t`Choose a date.`),
  // The form lists the omitted photos, because a conversion can still add others to the group.
  omittedKeys: array(string().required())
    .defined()
    .test(
      'keeps-a-photo',
      () => t`Tick at least one photo.`,
      (omittedKeys, { options }) => omittedKeys.length < options.context?.photoCount,
    ),
});

const PhotoToggle = styled(Touchable)`
  flex: 1;
  padding: ${getSpacing('sm')};
  align-items: flex-end;
`;

const MarkBackground = styled.View`
  border-radius: 6px;
  background-color: ${getColor('surface')};
`;

interface GroupEditorProps {
  group: PhotoGroup;
  onSave: (values: GroupValues) => Promise<void>;
  onClose: () => void;
}

export function GroupEditor({ group, onSave, onClose }: GroupEditorProps): ReactElement {
  const today = useToday();
  const form = useForm({
    resolver: yupResolver(schema),
    context: { photoCount: group.photoKeys.length } as unknown,
    defaultValues: { title: group.title, happenedOn: group.happenedOn ?? '', omittedKeys: [] },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'omittedKeys' });

  function renderPhoto(photoKey: string): ReactElement {
    const photoNumber = group.photoKeys.indexOf(photoKey) + 1;
    const isChecked = !field.value.includes(photoKey);
    return (
      <PhotoToggle
        role="checkbox"
        aria-label={t`Include photo ${photoNumber}`}
        aria-checked={isChecked}
        onPress={() => field.onChange(xor(field.value, [photoKey]))}
      >
        <Photo photoKey={photoKey} size="thumbnail" />
        <MarkBackground>
          <CheckboxMark isChecked={isChecked} />
        </MarkBackground>
      </PhotoToggle>
    );
  }

  return (
    <EditorSheet
      title={group.happenedOn ? t`Edit memory` : t`When was this?`}
      layout="full"
      saveLabel={t`Done`}
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      <FormDateField control={form.control} name="happenedOn" label={t`Date`} maxDate={today} />
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`What happened?`}
        hint={t`Without one, the date is its title.`}
        characterLimit={TEXT_LIMITS.memoryTitle}
      />
      <Column $gap="xs">
        <Caption>
          {group.happenedOn
            ? t`Untick a photo to leave it out.`
            : t`Untick photos from another day, and date them next.`}
        </Caption>
        <ErrorText message={fieldState.error?.message} />
        {chunk(group.photoKeys, COLUMN_COUNT).map((photoKeys) => (
          <TileRow
            key={photoKeys[0]}
            items={photoKeys}
            columnCount={COLUMN_COUNT}
            renderItem={renderPhoto}
          />
        ))}
      </Column>
    </EditorSheet>
  );
}
