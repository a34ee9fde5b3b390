from contextlib import contextmanager
from uuid import uuid4

import httpx
from moto.server import ThreadedMotoServer


def set_s3_variables(monkeypatch, port):
    monkeypatch.setenv("AWS_ENDPOINT_URL", f"http://127.0.0.1:{port}")
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")


@contextmanager
def serve_s3_bucket(monkeypatch):
    """Yield the MEDIA_S3_URL of an empty bucket on a loopback server, and set `AWS_*` for it."""
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    try:
        _, port = server.get_host_and_port()
        set_s3_variables(monkeypatch, port)
        bucket_name = uuid4().hex
        httpx.put(f"http://127.0.0.1:{port}/{bucket_name}").raise_for_status()
        yield f"s3://{bucket_name}/photos"
    finally:
        server.stop()
