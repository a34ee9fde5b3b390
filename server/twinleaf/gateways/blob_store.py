from twinleaf.core.blob_store import BlobStore
from twinleaf.core.settings import S3Settings, Settings
from twinleaf.gateways.directory_blob_store import DirectoryBlobStore
from twinleaf.gateways.s3_blob_store import S3BlobStore


def create_blob_store(settings: Settings) -> BlobStore:
    # MEDIA_S3_URL takes precedence, because the Docker image always sets MEDIA_DIRECTORY.
    if settings.MEDIA_S3_URL:
        return S3BlobStore(settings.MEDIA_S3_URL, S3Settings())
    if settings.MEDIA_DIRECTORY:
        return DirectoryBlobStore(settings.MEDIA_DIRECTORY)
    raise ValueError("Either MEDIA_DIRECTORY or MEDIA_S3_URL must be set")
