import type { TaskManagerError, TaskManagerTaskExecutor } from 'expo-task-manager';

const executorsByName = new Map<string, TaskManagerTaskExecutor<unknown>>();

/** @public Loaded by `jest.mock` factories. */
export const expoTaskManager = {
  defineTask(taskName: string, executor: TaskManagerTaskExecutor<unknown>) {
    executorsByName.set(taskName, executor);
  },
};

/** Runs a task as the system does; the job ends when the returned promise settles. */
export async function runTask(
  taskName: string,
  data: unknown,
  error: TaskManagerError | null = null,
): Promise<void> {
  const executor = executorsByName.get(taskName);
  if (!executor) throw new Error(`Task "${taskName}" is not defined`);
  await executor({ data, error, executionInfo: { eventId: 'event', taskName } });
}
