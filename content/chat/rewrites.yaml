# Plainer wordings for a clause that matches nothing as it stands. The first rule
# that matches replaces the whole clause, which is then matched again.

# Wrappers around the point
- id: rewrites.opener
  match:
    - ^(<filler>|<laughter>|<yes>|<addressee>|like|just|because|maybe|perhaps|sadly|apparently|clearly|obviously|lately|today|tonight|right now|for real|in fact|after all|at least|of course|first|sorry|damn|no offen[cs]e but|by any chance) [[(<sentenceStart>|he|she|they|the) <rest>]]$
    - ^(i (<degree> )?(think|thought|guess|bet|know|suppose|believe|reckon|assume|suspect|swear|hear|heard|see|said|mean|admit|confess|feel|feel like|feel as (if|though)|can tell|told you|must say|have to (say|admit))|i am (not surprised|sure|afraid|starting to think|telling you|saying)|it (seems|looks|sounds|feels)( like| to me)?|(seems|looks|sounds) like|(the|my) (problem|trouble|thing|truth|point) is|it is (just|because|true)|just so you know|did i (mention|tell you)|you should know)( that)? [[(i|you|my|your|we|nobody|everyone|life) <rest>]]$
    - ^((can|could|will|would) you (please )?(tell me|say|share|explain|let me know)|(please )?(tell me|let me know|explain|remind me)|i ((am wanting|am needing|want|need|wish|have|got|would like|would love) to|must) (know|ask( you)?|find out)|i (wonder|was wondering|am wondering|am curious( about| to know)?|asked( you)?|am asking( you)?)|(may|can) i (ask|know)|do you mind (telling me|if i ask)) [[<questionWord> <rest>]]$
  rewrite: '{1}'
- id: rewrites.tag
  match:
    - ^[[\w+ <rest>]] (<laughter>|right|huh|eh|though|anyways?|too|as well|either|by chance|by any chance|for real|for sure|i guess|i think|i suppose|you know|can you tell|yes or no|or not|or what|or something|and stuff|(is|are|do|does|did) not (it|you|he|she|they)|at all|at the moment|right now|now|today|tonight|lately|these days|nowadays|sometimes|all the time|every day|so far|in general|in (your|my|real) life|over there|again|to be honest|by the way)$
    - ^[[<rest>]](?<! (a|an|the|my|your|of|to|with|and|or|is|are|am|about|no|not|that|this)) (mynah|bot|chatbot|robot|ai|buddy|bro|dude|mate|sir|pal|doc|my dear)$
  rewrite: '{1}'

# Indirect questions
- id: rewrites.areYou
  match:
    - ^(<wonderIf>|(would you say|do you (think|feel|believe|agree|admit))( that| like)?|is it true( that)?) you are [[<rest>]]$
    - ^(do|would) you (consider|call|see|describe|think of) yourself( as| to be)? [[<rest>]]$
    - ^(are not you|are you not|have you always been|were you always|are you (currently|ever|always|usually|still|even|actually)) [[<rest>]]$
    - ^do you [[(a|an) <rest>|married|single|hungry|rich|busy|sure|alive|human|real|crazy|<badFeeling>|<goodFeeling>]]$
  rewrite: are you {1}
- id: rewrites.canYou
  match:
    - ^((<wonderIf>|do you think( that)?) you (can|could)|are you (able|allowed|willing|going) to|would you be (able|willing) to|is it possible for you to|do you (know how|have the ability) to|can not you|can you not|why (do|can) not you|(could|will|would) you( please)?|i (want|need|would like|would love) you to|i wish you (would|could)) [[<rest>]]$
  rewrite: can you {1}
- id: rewrites.doYou
  match:
    - ^(<wonderIf> you|is it true( that)? you|do not you|do you not|does you|(did|do) you (ever|even|really|actually|still|also|usually|often|sometimes|happen to|guys)) [[<rest>]]$
    - ^are you [[(like|love|have|know|want|speak|understand|think|believe|live|eat) <rest>]]$
  rewrite: do you {1}
- id: rewrites.doYouHave
  match:
    - ^((please )?(tell me|let me know|talk|share|say)( \w+){0,3} about|(i want|i would like|i would love) to (know|hear|learn)( \w+)? about|describe|what about|how about|how many( \w+)? of) your [[<phrase>]]( with me| to me)?$
    - ^(how many|what (kinds?|types?|sorts?) of|what|which) [[<phrase>]] (do you (have|own|keep)|have you got|you have)$
    - ^(you got|got|you have|have you) (any|a|an) [[<phrase>]]$
  rewrite: do you have any {1}
- id: rewrites.whatIsYour
  match:
    - ^((can you |please )?(tell me|give me|share|state|name|list|provide( me)?( with)?|describe|explain|reveal)|i (\w+ ){1,3}(know|hear|learn)|(can|may) i (have|get|know|ask))( some of| all)? your [[<phrase>]]( (with|to|for) me)?$
  rewrite: what is your {1}
- id: rewrites.trailingQuestion
  match:
    - ^[[(you|your) <rest>]] [[(what|which|how many)( \w+){0,3}|who|where|when]]$
  rewrite: '{2} do {1}'
- id: rewrites.favourite
  match:
    - ^(what|which) (kinds? of |types? of |sorts? of )?[[<phrase>]] (do you (\w+ly )?(like|love|prefer|enjoy)( \w+){0,3}|do you (usually |mostly )?(listen to|watch|read|play)|you (like|love|prefer)( \w+)?|are you (interested in|a fan of))$
    - ^(what|who) (is|are) (your|some of your) (top|number one|most loved|best loved)( \d+| three| five)? [[<phrase>]]$
  rewrite: what is your favourite {1}
- id: rewrites.doYouLike
  match:
    - ^(are you (keen on|big on|crazy about|passionate about|much of a fan of)|do you care for|how do you like|did you (like|enjoy|love)) [[<rest>]]$
  rewrite: do you like {1}

- id: rewrites.howDoI
  match:
    - ^(how (to|i can|can i|could i|should i|do you|does one|can one|can we)|what (is the (best|easiest) way|can i do|should i do|is the secret) to|(any |give me (some )?)?(tips|advice) (on|for|about) how to|(can you |please )?(help|teach) me( how)?( to)?) [[\w+ <rest>]]$
  rewrite: how do i {1}

# Roundabout statements
- id: rewrites.iAm
  match:
    - ^(i have never (been|felt) (so|this|more)|i (could|can) not (be|feel) (any )?more|i can not (help|stop) (feeling|being)|i (keep|hate) (feeling|being|getting)|i am (starting|beginning) to (feel|get)|i (tend|seem) to (be|get|feel)|i woke up( feeling)?|(colour|consider) me|i wish i (was|were) not( so)?|i wish i could stop (feeling|being)( so)?|why (am i|do i feel)( always)?( so)?|you have no idea how|i can not (believe|tell you) how|me) [[<phrase>]]( i am| in (all )?my (whole |entire )?life| before)?$
    - ^(you (have|will) never (met|meet|seen|find) (anyone|someone|a person)|(nobody|no one) is|there is (nobody|no one)) (more|as) [[\w+]] (than|as) (me|i am)$
    - ^i (have been|am|was) (always |often )?(feeling|being|getting|becoming|growing|kind of|sort of) [[<rest>]]$
    - ^i (have always been|have been|became|become|felt|feel|was) [[(?!a |an |the )\w+( \w+){0,2}]]$
    - ^((just|still|kind of|sort of|a bit|a little|bit|pretty|so|very|really|super|too|feeling|getting) )+[[(<badFeeling>|<goodFeeling>|bored|hungry|sleepy|sick|busy)( \w+)*]]$
    - ^i ((<degree>) )*[[(sad|unhappy|happy|angry|afraid|lonely|hungry|sleepy|sick|busy|fine|sorry)( \w+)*]]$
  rewrite: i am {1}
- id: rewrites.iHave
  match:
    - ^(i am (have|having|suffering from|dealing with|struggling with)|i (has|have got|got|suffer from|struggle with|have been having|keep having|seem to have|woke up with)) [[<rest>]]$
  rewrite: i have {1}
- id: rewrites.iWant
  match:
    - ^[[(a|an|some) <phrase>]] (would be|sounds|would feel) (<degree> )?(nice|good|great|lovely|amazing|perfect|welcome)$
    - ^(i (<degree> )?(could (<degree> )?(use|do with|go for)|would (love|kill for))|i am (dying|in the mood|longing|desperate) for|i am in need of) [[<rest>]]$
  rewrite: i want {1}
- id: rewrites.iWantTo
  match:
    - ^i (want|wan|need|wish to|am dying to|long to|dream to) [[(talk|speak|chat|go|learn|know|make|be|eat|sleep|play|study|buy|find|get|ask|say|tell|improve|see|meet|travel|start) <rest>]]$
    - ^my (dream|goal|plan|wish|hope|aim) is to [[<rest>]]$
  rewrite: i want to {1}
- id: rewrites.iLike
  match:
    - ^(i (take|find|get) (\w+ )?(pleasure|joy|delight) (in|from)|i am (<degree> )?(fond of|keen on|crazy about|passionate about|obsessed with|interested in|partial to|a sucker for)|i have always (loved|liked|enjoyed)|i have a (passion|soft spot|weakness) for|i can not get enough( of)?|my (hobby|passion) is|my hobbies are|nothing beats) [[<rest>]]$
    - ^[[(?!it |that |this |he |she |they |what |who |which |you )<phrase>]] (is|are) (definitely |probably |totally )?(my (all time |absolute )?(favourite|jam|passion|hobby)|one of my favourites)$
  rewrite: i like {1}
- id: rewrites.iDislike
  match:
    - ^(i am not (really |very |too |that )?(into|keen on|fond of|big on|interested in|(much of )?a (big |huge )?fan of)|i (have )?never (really )?(liked|enjoyed|got into)) [[<rest>]]$
    - ^[[<phrase>]] (is|are) not (really )?(my (thing|favourite|cup of tea)|for me)$
  rewrite: i do not like {1}
- id: rewrites.youAre
  match:
    - ^(you are (being|getting|acting|becoming)( <degree>)*|you (have been|were|can be|seem to be|sound like|look like|come across as)|i find you|why (are you|do you have to be|must you be)( always)? (so|such)|how (can you be|did you get|are you) so|stop being( so)?|do not be( so)?|i have never (met|known|seen) (anyone|someone|anything|a \w+) (so|as|more)) [[<phrase>]]( (as|than) you)?$
  rewrite: you are {1}
