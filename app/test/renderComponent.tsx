import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { DatabaseContext } from '../src/database/useDatabaseQuery';
import { UserContext } from '../src/features/profile/useUser';
import { useOwnQueryClient } from '../src/lifecycle/useOwnQueryClient';
import { ServicesContext } from '../src/services/Services';
import { createTestDatabase } from './memoryStorage';

/** Renders `element` for a signed-in user. `services` needs only what the element uses. */
export function renderComponent(
  element,
  { user = {}, services = {}, database = createTestDatabase() } = {},
) {
  function Providers({ children }) {
    return (
      <QueryClientProvider client={useOwnQueryClient()}>
        <ServicesContext value={services}>
          <DatabaseContext value={database}>
            <UserContext value={{ ...DEMO_PLAYER, ...user }}>
              <NavigationContainer>{children}</NavigationContainer>
            </UserContext>
          </DatabaseContext>
        </ServicesContext>
      </QueryClientProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
