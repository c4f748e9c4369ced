import { createRoot } from 'react-dom/client';
import { PreviewPage } from './panel/PreviewPage';

const rootElement = document.body.appendChild(document.createElement('main'));
createRoot(rootElement).render(<PreviewPage />);
