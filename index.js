import { registerRootComponent } from 'expo';
import App from './App';
import { createServices } from './src/services/createServices';

const services = createServices();

registerRootComponent(() => <App services={services} />);
