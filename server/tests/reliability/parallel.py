from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(functions):
    """Start every function at once, each in its own thread. Return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
