import gc


def configure_garbage_collection() -> None:
    """Call it once the imports are complete."""
    # Excludes the objects created at import from garbage collection, which large responses trigger.
    gc.freeze()
    # At the default of 700 allocations, one sync page causes several collections that free nothing.
    gc.set_threshold(50_000)
