import asyncio
import json
import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace

import uvicorn
from httpx import AsyncClient
from websockets.asyncio.client import connect

from twinleaf.app import create_app
from twinleaf.core.context import AppContext
from twinleaf.core.events import publish_event

EVENT_TIMEOUT_SECONDS = 10


@dataclass
class Worker:
    context: AppContext
    client: AsyncClient
    events_url: str

    def route_user(self, user):
        """Return the same session with its requests sent to this worker."""
        return replace(user, client=self.client)

    @asynccontextmanager
    async def open_socket(self, user):
        """Yield an event socket once its subscription is active."""
        async with connect(self.events_url) as websocket:
            await websocket.send(json.dumps({"token": user.token, "cursor": "outdated"}))
            await receive_event(websocket)
            yield websocket

    async def drain_events(self, websocket, user):
        """Return the events so far, delimited by a sentinel event instead of a timeout."""
        async with self.context.database.sessions.begin() as session:
            await publish_event(session, "couple_paired", [user.id])
        events = []
        while (event := await receive_event(websocket)) != {"type": "couple_paired"}:
            events.append(event)
        return events


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), EVENT_TIMEOUT_SECONDS))


@asynccontextmanager
async def start_worker(context):
    app = create_app(context.settings, context.mailer, context.push_gateway, context.clock)
    listener = socket.create_server(("127.0.0.1", 0))
    address = f"127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, lifespan="off"))
    async with app.router.lifespan_context(app):
        app.state.scheduler.pause()
        server_task = asyncio.create_task(server.serve([listener]))
        async with AsyncClient(base_url=f"http://{address}", timeout=60) as client:
            yield Worker(app.state.context, client, f"ws://{address}/events")
        server.should_exit = True
        await server_task
