import { exportShippedWeb } from './web/exportWeb';

console.log('Building the web app. This takes a minute or two.');
void exportShippedWeb('dist/web').then(() => console.log('Built dist/web'));
