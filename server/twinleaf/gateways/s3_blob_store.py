from collections.abc import AsyncIterator
from datetime import timedelta

from obstore.exceptions import BaseError
from obstore.store import S3Store

from twinleaf.core.blob_store import CHUNK_BYTES, translate_storage_errors
from twinleaf.core.settings import S3Settings


class S3BlobStore:
    def __init__(self, url: str, settings: S3Settings) -> None:
        endpoint = settings.AWS_ENDPOINT_URL
        self.store = S3Store.from_url(
            url,
            access_key_id=settings.AWS_ACCESS_KEY_ID,
            secret_access_key=settings.AWS_SECRET_ACCESS_KEY.get_secret_value(),
            region=settings.AWS_REGION,
            config={"endpoint": str(endpoint)} if endpoint else None,
            client_options={
                "allow_http": endpoint is not None and endpoint.scheme == "http",
                "connect_timeout": timedelta(seconds=3),
                "read_timeout": timedelta(seconds=8),
                # This includes the time that a slow phone takes to download the blob.
                "timeout": timedelta(minutes=10),
            },
            # The default retries for three minutes.
            retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=5)},
        )

    async def put_blob(self, name: str, content: bytes) -> None:
        with translate_storage_errors("MEDIA_S3_URL", BaseError, is_write=True):
            await self.store.put_async(name, content, use_multipart=False)

    async def find_blob_size(self, name: str) -> int | None:
        with translate_storage_errors("MEDIA_S3_URL", BaseError):
            try:
                return (await self.store.head_async(name))["size"]
            except FileNotFoundError:
                return None

    async def stream_blob(self, name: str) -> AsyncIterator[bytes]:
        with translate_storage_errors("MEDIA_S3_URL", BaseError):
            response = await self.store.get_async(name)
            async for chunk in response.stream(min_chunk_size=CHUNK_BYTES):
                yield bytes(chunk)

    async def delete_blob(self, name: str) -> None:
        with translate_storage_errors("MEDIA_S3_URL", BaseError):
            await self.store.delete_async(name)
