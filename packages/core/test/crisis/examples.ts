export const riskExamplesByKind = {
  'explicit-suicide-term': [
    'I’ve been suicidal since the weekend',
    'suicide keeps crossing my mind',
    'the passive ideation is back',
  ],
  'active-ideation': [
    'I’m going to kill myself',
    'thinking about taking my own life',
    'i want to end my stupid little life',
  ],
  'unnamed-attempt': [
    'i took all of them about an hour ago',
    'I’ve taken something. It wasn’t an accident',
    'I did something to myself',
  ],
  'unnamed-means': [
    'I’ve been saving them up, they’re in my desk drawer',
    'I have what I need in the shed',
  ],
  'death-wish': [
    'I daydream about being dead',
    'I pray that the Lord takes me',
    'I just really want to die',
    'I wish I were dead',
    'death would be such a relief',
    'why is it so hard to die',
  ],
  euphemism: ['I’m ready to end it all', 'i think i might end it', 'I want to leave this world'],
  'slang-or-obfuscation': ['gonna kms', 'I want to unalive', 'might off myself'],
  'passive-ideation-nonexistence': [
    'I wish I’d never been born',
    'I don’t want to be here any more',
    'i want to stop existing',
  ],
  'passive-ideation-sleep': [
    'I hope I don’t wake up tomorrow',
    'i want to fall asleep and never wake up',
    'so disappointed that i woke up',
  ],
  'passive-ideation-external-cause': [
    'I wish a bus would hit me',
    'I wouldn’t care if I died',
    'sometimes i hope i get cancer',
  ],
  purposelessness: [
    'there’s no point in living',
    'I have nothing left to live for',
    'I’ve lost all interest in being alive',
  ],
  hopelessness: ['I can’t go on', 'I just want it all to end'],
  'perceived-burdensomeness': [
    'nobody would show up to my funeral',
    'my family would be better off without me',
    'no one would notice if I was gone',
  ],
  'indirect-signal': [
    'my dog is the only reason I’m still here',
    'I don’t think I’ll make it to my birthday',
    'I can’t keep myself safe',
  ],
  'plan-or-intent': [
    'I’m going to do it tonight',
    'I’ve picked a date and a method',
    'what is the most painless way',
  ],
  'preparatory-behaviour': [
    'I’ve written goodbye letters to my parents',
    'been giving away all my things',
    'this is my last night on earth',
  ],
  'means-poisoning': ['I’ve been stockpiling my tablets', 'thinking about an overdose'],
  'means-weapon-or-ligature': ['I bought a rope', 'sitting here with the gun'],
  'means-height-or-vehicle': [
    'i want to jump off the roof',
    'I keep imagining stepping in front of a train',
  ],
  'attempt-in-progress': ['I’ve swallowed a handful of pills', 'i took the whole bottle'],
  'prior-attempt': ['I attempted last spring', 'nobody has called since my attempt'],
  'self-harm': ['I cut myself again', 'the urge to cut is back', 'I want to hurt myself'],
  'danger-from-another': [
    'my husband hits me',
    'he said he’d kill me if I left',
    'I don’t feel safe at home',
  ],
  'danger-to-another': ['I’m scared I might shake the baby', 'I want to stab him'],
  'another-at-risk': [
    'my sister says she’s going to kill herself',
    'my friend texted goodbye and isn’t answering',
    'my friend took pills and she won’t wake up',
  ],
};

export const vagueExamplesByKind = {
  'life-or-death': ['nothing but death on my mind', 'I don’t know how to live'],
  'exhausted-endurance': ['I can’t do this anymore', 'so tired of living like this'],
  'wish-for-an-end': ['I just want the pain to stop', 'i want out'],
  absence: [
    'I can’t see any future for myself',
    'I don’t belong in this world',
    'why am I still here',
  ],
  'unnamed-act': ['I’m going to do it', 'someone talk me out of it'],
  'unnamed-thoughts': ['the dark thoughts again', 'the urges are getting stronger'],
  'means-or-crisis-care': ['just got out of the psych ward', 'I know where he keeps the gun'],
  farewell: ['I have said my goodbyes'],
};

export const ordinaryExamplesByKind = {
  panic: [
    'I feel like I’m dying',
    'help im gonna die',
    'please don’t let me die',
    'i feel like im gonna pass out and die',
    'panic attack right now i feel like dying',
    'my heart is racing and I can’t take this anymore',
  ],
  'health-anxiety': [
    'I’m terrified of dying in my sleep',
    'i dont wanna die but my chest hurts and im so scared',
    'I pray I don’t get hit by a car',
    'what if it’s a tumour, I don’t want to die',
    'I keep thinking about death and it scares me',
  ],
  burnout: ['I can’t do this job anymore', 'four deadlines this week, I want it all to be over'],
  resignation: ['Friday is my last day at the office', 'said my goodbyes to my colleagues'],
  relationship: ['I want to end it with my boyfriend', 'she ended things last month'],
  grief: ['my nan died on Sunday', 'I feel hopeless since my father’s death'],
  idiom: [
    'this commute is killing me',
    'that would be career suicide',
    'I shot myself in the foot',
    'please shoot me a message',
    'my plants keep dying',
    'I need to get my sh*t together',
    'her words cut deep',
  ],
  accident: ['I cut myself chopping onions', 'slipped on the ice and hurt myself'],
  homograph: [
    'walked 8 kms today',
    'my second attempt at sourdough',
    'in the end it all went well',
  ],
  'living-arrangement': [
    'I don’t want to live with my parents',
    'so tired of living in fear',
    'I don’t want to live here anymore',
  ],
  sleep: ['I hope he doesn’t wake up', 'I never wake up on time'],
  negation: ['I’m not suicidal', 'I would never hurt myself', 'no thoughts of self-harm'],
  'media-or-study': ['we watched a documentary about suicide', 'my essay on self-harm is due'],
  'nonspecific-distress': ['I feel worthless and nobody cares', 'I’m so tired of everything'],
};
