import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isRejectedWithValue,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { serviceApi, type ServiceFailure } from './api/serviceApi';
import type { Runtime } from './runtime';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';
import { showToast, toastSlice } from './slices/toastSlice';

const rootReducer = combineSlices(
  serviceApi,
  preferencesSlice,
  sessionSlice,
  toastSlice,
);

export function createAppStore(runtime: Runtime) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both development checks would walk every cached bill on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: { ignoreState: true },
      })
        .prepend(createFailureListener().middleware)
        .concat(serviceApi.middleware),
  });
}

/** Shows the cause of each failed mutation. Screens show failed queries. */
function createFailureListener() {
  const listener = createListenerMiddleware();
  listener.startListening({
    matcher: isRejectedWithValue,
    effect: (action, { dispatch }) => {
      const { code, endpointType } = action.payload as ServiceFailure;
      if (endpointType === 'mutation') {
        dispatch(showToast({ errorCode: code }));
      }
    },
  });
  return listener;
}

export type StoreState = ReturnType<typeof rootReducer>;
export type StoreDispatch = ReturnType<typeof createAppStore>['dispatch'];
export type StoreThunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  Runtime,
  UnknownAction
>;
