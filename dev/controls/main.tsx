import { createRoot } from 'react-dom/client';
import { getRootElement } from '../rootElement';
import './controls.css';
import { Preview } from './Preview';

createRoot(getRootElement()).render(<Preview />);
