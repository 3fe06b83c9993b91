# Replies for the turns after a crisis message. The first rule that matches wins.

# This rule ends the aftercare.
- id: aftercare.retraction
  match:
    - (was|am|just|only) (just |only )?(joking|kidding|playing|exaggerating|testing)|^(jk|joking|kidding)$|(was|is) (just |only )?a joke|na joke|figure of speech|not (literally|what i meant)|did not mean (it|that)
    - (was|is) (just |only )?(a |an )?(typo|expression|saying|metaphor|lyric|quote|prank|test|exaggeration)|(it|that) was a mistake$|autocorrect|i mistyped|typed (it |that )?(wrong|by mistake)|sent (it|that) by (mistake|accident)|^(wrong chat|typo|false alarm)|(was|am) (just )?being (dramatic|sarcastic)|was not (being )?serious|i (just )?dey (play|joke|whine you)|na play
    - you (misunderstood|misread|got (it|me|that) wrong|are overreacting)|not (mean it )?like that$|nothing like that|(is|was) not (that serious|an emergency)|(nobody|no one) is (hurt|in danger|dying)|(was|is|meant|about|in) (just |only )?(a|the) (video )?(game|film|movie|song|book|show|story)$
    - i (am not|would never|will not|will never)( really| actually)? (suicidal|in danger|(going to )?(kill|hurt|harm) myself)$
    - i (just|only) meant|^<laughter> (_ )?(no|relax|chill)|^(relax|chill|calm down)( _)? (i am|it is|it was)|not actually|was (just )?(venting|ranting)
  ignore: ['(wish|think|thinks|thought|said|says) (i|he|she|it) (was|am|is)', '(not|never) (just |only )?(joking|kidding|a joke)']
  replies:
    - I'm relieved. I'd always rather check. If it's ever real, you can tell me, and please tell someone close to you too.
    - Thank you for clearing that up. I take those words seriously because you matter. What would you like to talk about?
- id: aftercare.nobodyToTell
  match:
    - nobody|no one|not have anyone|no friends|alone|lonely|no get (anybody|person)
  replies:
    - Feeling alone with this makes it so much heavier. It doesn't have to be someone close. A nurse, a teacher, a faith leader or a neighbour can help, and so can your local emergency number.
    - I'm sorry it feels as if there's no one. You still deserve care, and any clinic or hospital is a place to ask for it. I'm listening in the meantime.
- id: aftercare.reluctance
  match:
    - (can not|not want to|will not|no fit|afraid to|scared to|ashamed to) (tell|talk|call|go|say)|not (believe|understand|listen)|judge me|what (do|should|can) i (say|tell)
  replies:
    - It's hard to say out loud, I know. You could write it, or show them this chat. "Something is wrong and I need help" is enough.
    - Being afraid to tell makes sense. You managed to tell me, and that was the same kind of brave. Start with whoever has been kindest to you.
- id: aftercare.nextStep
  match:
    - what (do|should|can|will) i do|wetin (i go|make i) do|help me$|^help$|what now|any (advice|ideas)|(what|which) (is the )?(emergency )?number|who (do|should|can) i (call|tell)
  replies:
    - One step only. Get to another person and tell them plainly what's happening. I don't know your local emergency number, but anyone nearby will, and a hospital can always help.
    - Go where there are people you trust, or call one of them now. If there's danger, use the emergency call button on your phone's lock screen.
- id: aftercare.gettingHelp
  match:
    - (i will|i am going to|i go|let me|i have|i just|^i) (call|called|tell|told|talk to|talked to|text|texted|try)|on (the|our|my|their) way|(at|going to) the (hospital|clinic)|is (here|with me|coming)
  replies:
    - That's a good step, and not an easy one. Stay close to them and tell them all of it.
    - I'm so glad. Let them help you. You can tell me how it went whenever you like.
- id: aftercare.calmer
  match:
    - i (am|feel|am feeling) (<degree> |much )?(ok|fine|better|safe|alright|calmer)
  replies:
    - I'm glad to hear that. Please still tell someone you trust what happened, so you're not alone if it comes back.
    - That's good to hear. Be gentle with yourself today, and keep someone close.
- id: aftercare.thanks
  match: [<thanks>]
  replies:
    - You're welcome. I'm glad you said something. Please let a person you trust know too.
    - There's no need to thank me. Your safety is what counts.
- id: aftercare.farewell
  match: ['bye|goodbye|good ?night|(have|got|need) to go|leave me alone|go away']
  replies:
    - Before you go, please reach someone you trust, and call your local emergency number if things get worse. You can come back any time.
    - All right. Please stay near someone you trust, and get emergency help if you need it. I'd like to hear from you again.
- id: aftercare.greeting
  match: ['^<greeting>( <addressee>)?$|are you (still )?there']
  replies:
    - I'm here, and I'm glad you are. How are things now?
    - Hello. I haven't forgotten what you told me. How are you doing at the moment?
- id: aftercare.acknowledgement
  match: ['^(<yes>|<no>|<filler>|maybe|i do not know)$']
  replies:
    - That's all right. There's no hurry, and you don't need the right words. I'm here.
    - Okay. One slow breath, then one small step toward someone who can help.
    - I'm still with you. Say as much or as little as you like.
- id: aftercare.listening
  replies:
    - I hear you. That's a lot to face, and I'm glad you're still talking to me. Tell me more if you want to.
    - That sounds so hard. You shouldn't have to handle it by yourself. Who could you tell today?
    - Thank you for trusting me with this. I'm listening, and I'd still like you to have a person beside you.
    - I'm sorry you're going through this. You only need to get through the next little while, and it's easier with someone near.
