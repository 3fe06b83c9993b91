# `remember` stores a fact, whichever reply is given. A newer fact replaces one
# with the same type and subject. `recall` supplies {value} and {day}; replies
# without them are for when nothing is stored. A rule with replies answers
# before the intents do.
- id: memory.forgetName
  match: ['(forget|delete|erase) my name|(that|it) is not my name|(do not|stop) (call|calling) me that']
  forget: name
  replies:
    - Understood. I won't use that name again.
    - All right, that name is forgotten.
- id: memory.name
  match:
    - (my (first |real |good )?name (is|na)|my names|^(the )?name is|i am called|i go by) (actually |really )?[[[a-z]+]]( [a-z]+){0,2}( by the way| if you (care|must know)| in case you (were wondering|want to know))?$
    - (^|can |just |please |people |friends |they )call me [[<firstName>]]
    - ^(i am|am|this is|it is|myself|na|i be) [[<firstName>]]( <firstName>| here| by name| by the way| from \w+( \w+)?)?$|^[[<firstName>]] (here|is my name)$
  ignore: ['name is (a|an|the|too|so|very|hard|long|short|secret|private|difficult|ugly|weird|funny|common|beautiful|on|in|missing|wrong|spelt|spelled)']
  remember: { type: name, value: '{1}' }
  replies: &nameReplies
    - Lovely to meet you, {name}. I'll remember that for this chat.
    - It's good to know you, {name}!
    - Good to meet you, {name}. What's on your mind?
- id: memory.unlistedName
  match:
    - ^(i am|am|myself) [[[a-z]+]]$
    - (^|can |just |please |people |friends )call me [[[a-z]+]]$
  ignore: [<groupName>]
  remember: { type: name, value: '{1}', properNoun: true }
  replies: *nameReplies
- id: memory.favourite
  match:
    - my (favourite|best) [[(food|colour|subject|song|film|movie|book|team|club|player|sport|game|animal|singer|artist|musician|show|drink|fruit|place|hobby|season|number|actor|verse)]] (is|na) [[<phrase>]]<tail>
  remember: { type: favourite, subject: '{1}', value: '{2}' }
  replies:
    - '{2}, good choice. What makes it your favourite?'
    - Favourite {1}, {2}. I'll remember that. How did it win you over?
    - '{2}! Now I know you a little better. What do you like most about that choice?'
  followUp:
    other:
      - That's as good a reason as any I've heard.
      - I can see why it stuck with you.
    unsure:
      - The best favourites don't need a reason.
- id: memory.event
  match:
    - (i (have|get|got|have got|am having|am writing|write|will write|am taking)|we have|my|our) ... [[<event>]]( (?!was |were |went |last |_ )\w+){0,4}? [[<day>]]
    - ^[[<event>]] (is |on |starts? )*[[<day>]]
  ignore: ['(no|had|failed|passed|wrote|finished|missed|did) (a |an |my |our |the )?(\w+ )?<event>']
  remember: { type: event, subject: '{1}', value: '{1}', day: '{2}' }
- id: memory.eventAfterDay
  match: ['[[<day>]] (i have|we have|i get|is my|is our) (a |an |my )?((?!no )\w+ )??[[<event>]]']
  remember: { type: event, subject: '{2}', value: '{2}', day: '{1}' }
- id: memory.like
  match: ['^(and |but )?i (<degree> )?(like|love|enjoy|adore|am into|am a (big )?fan of) (?!to )[[<phrase>]]<tail>']
  remember: { type: like, subject: '{1}', value: '{1}' }
- id: memory.dislike
  match: ['^(and |but )?i (<degree> )?(hate|dislike|(do not|no|no longer) (really )?(like|enjoy)|can not stand) (?!to )[[<phrase>]]( any ?more)?<tail>']
  remember: { type: dislike, subject: '{1}', value: '{1}' }
- id: memory.age
  match: ['(i am|^am|i just turned|my age is) [[\d\d?]]( (years|yrs)( old)?|( now| today)?$)']
  remember: { type: age, value: '{1}' }
- id: memory.home
  match: ['i (live in|stay in|stay at|am based in|dey stay for|am from|come from) [[<phrase>]]<tail>']
  remember: { type: home, value: '{1}' }
- id: memory.occupation
  match:
    - i work as [[(a|an) <phrase>]]<tail>
    - (i am|^am) [[(a|an) (student|teacher|trader|farmer|nurse|doctor|driver|tailor|engineer|accountant|lawyer|developer|programmer|mechanic|hairdresser|barber|lecturer|shopkeeper|cook|chef|baker|electrician|carpenter|designer|writer|banker|pharmacist)]]
  remember: { type: occupation, value: '{1}' }
- id: memory.team
  match: ['^i support [[<phrase>]]<tail>']
  remember: { type: favourite, subject: team, value: '{1}' }

- id: memory.recallName
  match: ['(what is|what was|(know|remember|recall|forgot|forgotten|say|tell me)( what)?|wetin be) my name( is| again| now| please)?$|^who am i$|(know|remember) who i am$|what am i called|what name (do you have|did i give|have you (saved|got))|what do you (call me|think my name is)']
  recall: { type: name }
  replies:
    - You're {value}. I wouldn't forget that.
    - '{value}, unless you''ve changed it since you told me.'
    - You haven't told me your name, and you never have to. You're anonymous here.
    - I don't know your name. I only know what you choose to tell me in this chat.
- id: memory.recallFavourite
  match:
    - (what is|what was|who is|know|remember|tell me)( what)? my (favourite|best) (?!friend)[[\w+]]( is| again)?$
    - (what|which) [[team]] do i support
  recall: { type: favourite, subject: '{1}' }
  replies:
    - You told me it's {value}.
    - '{value}. See, I was listening.'
    - You haven't told me that one yet. Say "my favourite {1} is" and the rest, and I'll remember.
    - I don't know that yet, and I'd rather hear it than guess.
- id: memory.recallEvent
  match: ['(when (is|are|was)|what day (is|are)|(remember|know) when|remember) (my|the) (\w+ )??[[<event>]]|when do i (have|write) (my|the|an|a) [[<event>]]']
  recall: { type: event, subject: '{1}' }
  replies:
    - From what you told me, {day}.
    - '{day}, if I noted it right.'
    - You haven't told me the day. If you do, I'll keep it in mind.
    - I don't have a day for that. Tell me when it is and I'll remember.
- id: memory.recallLikes
  match: ['what (things )?(do|did) i (say i )?(like|love|enjoy)$|(know|remember) what i (like|love|enjoy)$|what are my (hobbies|interests|likes)']
  recall: { type: like }
  replies:
    - You told me you like {value}.
    - '{value}, from what you''ve said so far.'
    - You haven't told me yet. What do you enjoy?
    - I don't know yet, but I'd like to. What's one thing you love?
- id: memory.recallDislikes
  match: ['what (do|did) i (say i )?(hate|dislike|not like)$|(know|remember) what i (hate|dislike)$']
  recall: { type: dislike }
  replies:
    - You told me you're no fan of {value}.
    - '{value}, from what you''ve said.'
    - You haven't mentioned any dislikes so far.
    - Nothing that you've told me about yet.
- id: memory.recallAge
  match: ['how old am i|(know|remember) how old i am|(what is|know|remember) my age']
  recall: { type: age }
  replies:
    - You told me you're {value}.
    - '{value}, by your own account.'
    - You haven't told me your age, and I can't tell from your typing.
    - I don't know how old you are. I only know what you tell me here.
- id: memory.recallHome
  match: ['where do i (live|stay|come from)$|where am i from|(know|remember) where i (live|stay|am from)']
  recall: { type: home }
  replies:
    - You mentioned {value}.
    - '{value}, from what you told me.'
    - I don't know. I can't see your location, and you haven't said.
    - You haven't told me, and I don't look at your location.
- id: memory.recallOccupation
  match: ['(what is|know|remember) my (job|occupation|profession)$|what do i do for (a living|work)']
  recall: { type: occupation }
  replies:
    - You told me you're {value}.
    - You said you're {value}.
    - You haven't told me what you do. I'd like to hear.
    - I don't know yet. What keeps you busy?
- id: memory.recallEverything
  match: ['(what|how much|anything) (\w+ ){0,3}(know|remember|learned|learnt) about me$|(know|remember) anything about me|do you (remember|know) me$|how well do you (think you )?know me|what (have|did) i (told|tell) you( so far| about me| about myself)?$']
  recall: { type: all }
  replies:
    - You've told me that {value}. It stays on this phone, and New chat erases it.
    - So far I know that {value}. Only what you've said in this chat.
    - Nothing personal so far. I only know what you choose to tell me in this chat.
    - I don't know much about you yet. Whatever you share stays on this phone, until New chat erases it.

# How memory.recallEverything words each type of fact.
- { id: summary.name, replies: ['your name is {value}'] }
- { id: summary.age, replies: ["you're {value}"] }
- { id: summary.home, replies: ['home is {value}'] }
- { id: summary.occupation, replies: ["you're {value}"] }
- { id: summary.like, replies: ['you like {value}'] }
- { id: summary.dislike, replies: ["you don't like {value}"] }
- { id: summary.favourite, replies: ['your favourite {subject} is {value}'] }
- { id: summary.event, replies: ["you've had your {value} on your mind"] }
