export {solveDelivery} from './aim';
export {createIceModel} from './ice';
export {simulateDelivery} from './simulateDelivery';
