import { useStoredValue } from '../../api/use-stored-value';

/** The id of the show that this device films: a restarted app resumes it, and a second device does not take it over. */
export function useCameraShowId(): ReturnType<typeof useStoredValue> {
  return useStoredValue('camera-show-id');
}
