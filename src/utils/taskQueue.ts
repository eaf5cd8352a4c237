/** Runs async tasks one at a time, in the order in which they are enqueued. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** `task` runs whether the previous task resolved or rejected. */
  enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
