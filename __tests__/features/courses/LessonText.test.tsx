import { fireEvent, render, screen } from '@testing-library/react-native';
import { ToastProvider } from '../../../src/components/ToastProvider';
import { listLessons } from '../../../src/features/courses/content/catalog';
import { LessonText } from '../../../src/features/courses/reader/LessonText';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { SettingsProvider } from '../../../src/settings/SettingsProvider';
import { createStores } from '../../../src/storage/stores';
import { StoresContext } from '../../../src/storage/StoresContext';
import { createFakeServices } from '../../../test/fakes/fakeServices';

test.each(listLessons())('renders $id with its answer', async lesson => {
  const services = createFakeServices();
  render(
    <ServicesContext value={services}>
      <StoresContext value={await createStores(services)}>
        <SettingsProvider>
          <ToastProvider>
            <LessonText lesson={lesson} isDone={false} />
          </ToastProvider>
        </SettingsProvider>
      </StoresContext>
    </ServicesContext>,
  );

  fireEvent.press(await screen.findByText('Show the answer'));

  expect(screen.getByText('Hide the answer')).toBeOnTheScreen();
  expect(screen.queryByText(/```|^##|\| --/)).toBeNull();
});
