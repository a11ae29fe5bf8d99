import {getBackendDevicesInfo, type ContextParams} from 'llama.rn';
import {
  CPU_BATCH_SIZE,
  fitsInMemory,
  GPU_BATCH_SIZE,
  type KvCacheType,
  type SizedModel,
} from '../../domain/memory';
import type {LoadParameters} from '../../services/inferenceEngine';

const COMMON_PARAMETERS: Partial<ContextParams> = {
  // llama.rn defaults to one thread on an iPhone.
  n_threads: 4,
  // More sequences would divide n_ctx between them.
  n_parallel: 1,
  use_mmap: true,
  use_mlock: false,
  ctx_shift: false,
  flash_attn_type: 'auto',
};

const GPU_PARAMETERS: Partial<ContextParams> = {
  // Every layer. The customary 99 is too few for hrm_text, which has 128.
  n_gpu_layers: 999,
  n_batch: GPU_BATCH_SIZE,
  n_ubatch: GPU_BATCH_SIZE,
};

const CPU_PARAMETERS: Partial<ContextParams> = {
  // With n_gpu_layers alone, llama.cpp still creates a GPU backend for the context.
  devices: ['CPU'],
  n_gpu_layers: 0,
  n_batch: CPU_BATCH_SIZE,
  n_ubatch: CPU_BATCH_SIZE,
};

/** Hexagon NPUs are listed as GPUs named HTP0, HTP1…, which llama.rn does not use by default. */
async function hasGpuDevice(): Promise<boolean> {
  const devices = await getBackendDevicesInfo();
  return devices.some(
    ({type, deviceName}) => ['gpu', 'igpu'].includes(type) && !deviceName.startsWith('HTP'),
  );
}

/** Lists the configurations to try, in order: GPU before CPU, and q8_0 before f16 where f16 fits. */
export async function listContextParameters(
  {modelPath, contextSize, allowGpu}: LoadParameters,
  model: SizedModel,
  totalMemoryBytes: number,
): Promise<ContextParams[]> {
  const triesGpu = allowGpu && (await hasGpuDevice());
  const backends = triesGpu ? [GPU_PARAMETERS, CPU_PARAMETERS] : [CPU_PARAMETERS];
  const fitsF16 = fitsInMemory(model, contextSize, totalMemoryBytes, 'f16');
  const cacheTypes: KvCacheType[] = fitsF16 ? ['q8_0', 'f16'] : ['q8_0'];
  return backends.flatMap(backendParameters =>
    cacheTypes.map(cacheType => ({
      ...COMMON_PARAMETERS,
      ...backendParameters,
      model: modelPath,
      n_ctx: contextSize,
      cache_type_k: cacheType,
      cache_type_v: cacheType,
    })),
  );
}
