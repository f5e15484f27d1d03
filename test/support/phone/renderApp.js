import { configure, render } from '@testing-library/react-native';
import { App } from '../../../App';

// Screens load lazily, and their first load compiles them.
configure({ asyncUtilTimeout: 30_000 });

/** Renders the whole app. A test file is one phone: its data lasts from one test to the next. */
export const renderApp = () => render(<App />);
