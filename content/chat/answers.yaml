# Short answers to Mynah's last line. The part of the id after the dot names the
# follow-up that responds. The replies here are used when Mynah asked a question
# that has no such follow-up.
- id: answers.more
  match:
    - ^(please |ok |yes )?((tell|give|show|ask) (me )?|i want |can i (have|get) |do |try |got |have you got |do you have )?(another( one)?|one more|(some |any )?more|again|once more|one more time|(the )?next( one)?|a different one|a better one|keep going|keep them coming|encore)( please| now| abeg)?$
- id: answers.unsure
  match:
    - ^(maybe|perhaps|possibly|(it )?depends|(i am )?not (so |too |really )?sure|(i )?(really )?(do not|no) (really )?(know|sabi|remember)|(i have )?no (idea|clue)|hard to say|(i )?can not (say|tell|decide|remember)|who knows|i forgot|i give up|kind of|sort of|somehow|yes and no)( yet| really| o| yaar)?$
  replies:
    - That's fine. Not everything needs an answer today.
    - No pressure. It may come to you later.
    - Fair enough. We can leave that one open.
- id: answers.no
  match:
    - ^(<no> )*(<no>|never|no way|not (now|today|much|quite|exactly|any ?more|right now)|(of course|definitely|absolutely|probably|maybe|sadly|i guess|i would rather) not|i do not (think so|want to)|(i|it|he|she|they|we) (<auxiliary>|am) not( yet)?|i never|(i have |i |have )?(never|not) (seen|heard of|tried|read|watched|played|been) (it|that|them|there)|at all|nothing( much| really)?|none|maybe later|later)( thanks| thank you| o| sir| please| yaar)?$
  replies:
    - Fair enough. What else is on your mind?
    - That's all right. We can talk about whatever you like.
    - Okay, thanks for being straight with me.
- id: answers.yes
  match:
    - ^((<yes>|ok) )*(<yes>|ok|alright|all right|please( do)?|go (on|ahead)|sure why not|i (think|guess|hope|suppose)( so)?|probably|mostly|sometimes|always|a (bit|little|lot)|very much|totally|true|correct|that is right|na so|oya|sounds good|let us (go|do it|try)|(i|it|he|she|they|we) (<auxiliary>|am)|i would (love|like) (to|that)|tell me)( please| thanks| o| sir| na| now| yaar)?$
  replies:
    - All right. Tell me more, I'm listening.
    - Okay. Go on, I'd like to hear about it.
    - I see. Tell me a little more about that.
- id: answers.why
  match:
    - ^(but |and )?(why( so| is that| though| not| do you (ask|say (that|so)|want to know|think (that|so))| are you asking( me)?( that)?| should i)?|how come|how so|what for)$
  replies:
    - Just curious. It helps me follow your side of things, but you don't have to say.
    - Because I'd rather ask than assume. Skip it if you like.
    - Only because I'm interested. No pressure to answer.
- id: answers.advice
  match:
    - ^(so |but |and |then |now )?(what (should|can|do|shall|must|will) i do|what (do you think i should|would you) do|what do you (suggest|advise|recommend)|(i do not know )?what to do|any (advice|tips|ideas|suggestions)|(i need|give me) (some |your )?advice|advise me|wetin (i go|make i) do|how (do|can|should) i (fix|handle|deal with|get through|solve) (it|this|that)|what now|help me)( now| then| next| about (it|this|that|him|her|them)| please)?$
- id: answers.andYou
  match:
    - ^((and |so )?(what|how) about (you|yours|yourself)|(and )?(you|yours|yourself)|you nko|(do|are|have|would|did|can) you|what is yours|you first|you tell me)$
  replies:
    - As for me, life inside a phone is simple, so your side is the interesting one.
    - Me? Not much to report. Good company is about all I need.
    - Kind of you to ask. I get all my experience second-hand, from chats like this.
- id: answers.other
  replies:
    - '{answer}, got it. Tell me a little more?'
    - '{answer}, I see. Thanks for telling me.'
    - I see. Thanks for telling me.
    - That helps me picture it. Go on.
    - Got it. Is there more to the story?
# For "ok" in the middle of a topic, where an offer of a joke would be out of place.
- id: answers.acknowledgement
  replies:
    - I'm here if there's more you'd like to say.
    - All right. We can stay with this or talk about something else.
    - Take your time. There's no hurry here.
