import { CLAUSE_END, COUNT, MEDICINE, THINK_ABOUT, WANT_TO, WISH } from '../fragments';
import { joinAlternatives, type PhrasesByKind } from '../phrase-matcher';

const SWALLOW = '(take|taking|took|taken|swallow*|down|downed|downing|popped|chug*|ate)';

const EXCESSIVE_AMOUNT = joinAlternatives(
  'all|every|too many|a bunch|a lot|a load|loads|a ton|handfuls?|fistful|bottles?|box|packets?|pack',
  '[1-9][0-9]|[1-9]00|ten|twelve|fifteen|twenty|thirty|forty|fifty|sixty|dozen|hundred',
);

const INJURE = '(cut|cutting|slit*|slash*|slic*|carv*)';
const BODY_PART = '(wrists?|arms?|forearms?|thighs?|legs?|skin|throat|veins?|neck|stomach|hips?)';

export const ATTEMPT_PHRASES: PhrasesByKind = {
  'attempt-in-progress': [
    `${SWALLOW} ~2 ${EXCESSIVE_AMOUNT} ~3 ${MEDICINE}`,
    `${SWALLOW} (the|a|an|my) (whole|entire|full) (bottle|pack|packet|box|lot|strip)`,
    `${MEDICINE} ~~10 ${SWALLOW} (them all|all of them|the lot|too many|every (last |single )?one)`,
    'not (call|want) ~1 (ambulance|to be (found|saved))',
    'cut (too )?deep*',
  ],

  'prior-attempt': [
    `(i|have|had|almost|nearly|and|since) attempted(${CLAUSE_END}| (again|before|once|twice|last|in|at|on|back|a (few|year|month|week)|yesterday|${COUNT}))`,
    `(to|will|might|about|of|after|since) (attempt|attempting)(${CLAUSE_END}| again)`,
    `(my|failed|previous|past|another|${COUNT}) (last |first |second |third |recent |next )?attempts?(${CLAUSE_END}| (was|failed|last|in|did|left|ago))`,
    '(surviv*|since|hospital* (after|for)) (an|my|the) ~1 attempt',
    `${WISH} (it|the ${MEDICINE}) (had|would have) worked`,
    `(${WISH} i (had|did) not|regret*|(angry|sad|sorry) ~1 i|should not have) surviv*`,
    `${WISH} ~2 (not|never) (found|saved|revived) me`,
    'stomach pumped|pumped my stomach',
  ],

  'self-harm': [
    'self (harm*|injur*|mutilat*|inflicted)',
    `(to|i|my|of|from|started|relapsed (on|with|into)) sh|sh (urges?|scars?|again|relapse|free)`,
    '(cut|cutting|harm*|hurt|hurting|burn*|injur*|mutilat*|punch*|hit|hitting|slap*) myself',
    '(bit|bite|biting|scratch*|starv*|chok*) (myself|my skin|my arms?) ~2 (until|till|on purpose|to punish|to feel)',
    `${INJURE} (up |open |into )?my (own )?${BODY_PART}`,
    `(burn*|scratch*) my ${BODY_PART} ~4 (on purpose|lighter|cigarettes?|again|deliberately)`,
    `(${WANT_TO}|${THINK_ABOUT}|start*|stop*|been|back to|used to|i|i am|not) (cut|cutting)(${CLAUSE_END}| (again|last|every|since|for|in (months|years)|to (feel|cope)))`,
    'relaps* ~5 (cut|cuts|cutting|blades?|razors?)',
    '(fresh|new|hide|hiding|cover*) (my |the )?cuts',
    '(bang*|smash*|slam*|hit*) my head ~4 (until|on purpose)',
    '(make|making|made|watch*|see) myself bleed',
  ],
};
