import {Share} from 'react-native';

/** On iOS this resolves when the share sheet has closed. */
export async function shareText(text: string): Promise<void> {
  await Share.share({message: text});
}
