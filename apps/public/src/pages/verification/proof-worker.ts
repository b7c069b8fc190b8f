import { verifyProofBatch } from '@tallyseal/protocol';
import { expose } from 'comlink';

expose(verifyProofBatch);
