FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
# The server's user cannot write bytecode, so without --compile every start compiles the packages.
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
RUN useradd --system --uid 10001 --user-group twinleaf \
    && install --directory --owner twinleaf --group twinleaf /var/lib/twinleaf/media
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY twinleaf twinleaf
ENV PATH=/app/.venv/bin:$PATH MEDIA_DIRECTORY=/var/lib/twinleaf/media
# Makes glibc return the memory of a decoded photo to the system.
ENV MALLOC_MMAP_THRESHOLD_=1048576
# That setting fixes this one at 128 KB, which would shrink the heap after every sync page.
ENV MALLOC_TRIM_THRESHOLD_=8388608
USER twinleaf
EXPOSE 8000
# A socket carries only a token and short events, so it needs neither large frames nor compression.
# Without a shutdown timeout, uvicorn waits for ever for a stalled download.
CMD ["uvicorn", "twinleaf.main:app", "--host", "0.0.0.0", \
     "--ws-max-size", "4096", "--ws-per-message-deflate", "false", \
     "--timeout-graceful-shutdown", "5"]
