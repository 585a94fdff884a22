import type * as Real from "expo-task-manager";
import { phone } from "../testing/phone";

export const definedTasks = new Map<string, Real.TaskManagerTaskExecutor>();

export const defineTask: typeof Real.defineTask = (name, executor) => void definedTasks.set(name, executor);
export const isTaskRegisteredAsync: typeof Real.isTaskRegisteredAsync = async (name) => phone.tasks.has(name);
