export { TestApi } from '../../dev/testApi';
