import { create } from 'zustand';

/** True while the system's file picker, share sheet or mail draft is up. */
export const useSystemScreen = create<boolean>(() => false);

export async function onSystemScreen<T>(show: () => Promise<T>): Promise<T> {
  useSystemScreen.setState(true);
  try {
    return await show();
  } finally {
    useSystemScreen.setState(false);
  }
}
