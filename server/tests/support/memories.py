MEMORY_FIELDS = {"title": "First snow", "happenedOn": "2027-01-03"}


async def post_memory(author, **fields):
    return await author.post_record("memories", **MEMORY_FIELDS | fields)


async def create_memory(author, **fields):
    return await author.create_record("memories", **MEMORY_FIELDS | fields)


async def get_memory(viewer, memory_id):
    return await viewer.call_api("GET", f"{viewer.couple_path}/memories/{memory_id}")
