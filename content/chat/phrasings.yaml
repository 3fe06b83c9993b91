# Templates that add patterns to the intents that people word in the most ways.
# "(a|b)" gives one pattern for each alternative.
# A result that some intent already has is left out.

greetings.howAreYou:
  - how (is|has) (your week|your morning|your evening|everything) (going|been)
  - (are things|is everything|is life) (good|going well) with you
greetings.areYouOkay:
  - are you feeling (sick|better|under the weather|all right)
  - (is anything|is something) (wrong with|bothering) you
greetings.whatAreYouDoing:
  - what are you (up to|doing) (apart from this|besides this|tonight|over there|these days)
  - what (are you working on|keeps you busy|is keeping you occupied)
greetings.otherLanguage:
  - (buenos dias amigo|buenas tardes|buenas noches amigo|guten tag|guten morgen|bonsoir|buongiorno|bom dia|ni hao|konnichiwa|aloha|shalom|jambo|sawubona)
farewells.goodbye:
  - (bye|later|see you) (robot|ai|machine|device|then friend)
  - (toodles|ta ta|au revoir|hasta la vista|arrivederci|peace out|over and out)
farewells.mustGo:
  - (got to|time to|i better) (skedaddle|scoot|bounce|split|dash|head out|take off|get going|hit the road|sign off)
farewells.goodNight:
  - (time to|i should|going to|i must) (hit the hay|hit the sack|turn in|call it a night|get some shut eye)
  - (wishing you a|i wish you a|have a) good night
  - (sleep tight|night night) (mind the bedbugs|do not let them bite)
courtesy.thanks:
  - i (appreciate|am grateful for|am thankful for) (the answer|the information|your effort|your time)
  - (great|perfect|cool|right on|good stuff) thanks
  - (i want to|i must|let me) thank you
  - (much obliged|you have my gratitude|i owe you one|i wanted to say thanks)
courtesy.sorry:
  - (no offence|no offense) (meant|intended|to you)
  - (my apologies|i apologise|i apologize|pardon me) for that
reactions.laugh:
  - (i am|you have me|that has me) (in stitches|cracking up here|giggling|chuckling|rolling on the floor)
  - that (cracked|cracks) me up
reactions.dontKnow:
  - (there is no way of knowing|how would i know|i could not tell you|i have not the faintest|beats me)
reactions.whatever:
  - (that is how it goes|such is life|it is what it is|c'est la vie)
reactions.wow:
  - who would have (thought it|guessed|known)

identity.robot:
  - (am i talking|am i texting|is this chat) (to|with) (a machine|a computer|an automated system|software)
  - (are you|is this) (an automated|a computerised|a virtual|a digital) (assistant|system|agent)
  - (admit it|be honest|i suspect|i bet) you are a (robot|machine)
identity.human:
  - (am i talking to|is there|are you) (a live|an actual|a living|a flesh and blood) (person|human)
identity.humanOrRobot:
  - (are you|is this|am i talking to) a (person|human) or (a program|software|a recording|an algorithm)
  - (would you call yourself|should i think of you as) (a human or a robot|a machine or a person)
identity.name:
  - (what|how) (should i|do people|do you want me to) (call|address|refer to) you
  - what name (do you go by|did they give you|do you answer to)
  - do you have a nickname
identity.whoAreYou:
  - who (am i talking with|am i texting|is on the other end|is replying to me)
identity.maker:
  - who (is your|was your|is the) (creator|developer|programmer|designer|author|owner)
  - (who|which company|what team) (programmed|designed|developed|coded|manufactured) you
  - who (is behind|made|created) this (ai|robot)
  - you were (made|designed|created) by (who|which company)
identity.age:
  - how many (years|months) (old are you|have you existed|have you been running|have you been around)
  - how old (would you be in human years|do you think you are|will you turn|is this ai)
  - how long have you (been alive|been operational|been active|been online|existed)
identity.birthday:
  - (when|what year|what day) were you (created|launched|activated|programmed|released)
  - what is your (date of creation|launch date|birth date|birth year|star sign|zodiac sign)
identity.origin:
  - (which country|which city|what state) were you (born|made|created) in
  - are you from (america|england|canada|europe|africa|china|germany|around here|another country)
  - what is your (birthplace|hometown|place of origin|nationality)
  - where did you (grow up|live before|originate)
identity.home:
  - (what are|give me) your (whereabouts|gps coordinates)
  - where (do you reside|are you based|are you located|can i find you)
identity.job:
  - who (is your boss|is your manager|employs you|do you report to|do you answer to|gives you orders|is in charge of you|tells you what to say)
  - do you work for (someone|a company|an organisation|the government|another person|yourself|anyone else)
  - (what is the name of|tell me about) your (boss|employer)
  - do you (get paid|get days off|get time off|take breaks)
identity.school:
  - how (are|were) your (classes|exams|finals|tests|studies|grades)
  - (do you have|are you done with|are you ready for) (finals|exams|homework|classes)
  - what (classes are you taking|are you learning|is your major|year are you in|exams do you have|are you majoring in)
identity.pets:
  - (what|how many|which) (pets|animals|creatures|dogs|cats) do you (own|keep|have)
  - (tell me about|what are the names of) your pets
identity.family:
  - (what is|tell me) your (mothers|fathers|brothers) name
  - how (is your mother|is your family|many siblings do you have|big is your family)
identity.eat:
  - do you (need|require) (food|water|calories|nutrition|meals)
  - how (much|often) do you (eat|drink)
  - (what did you have for|did you enjoy your) (lunch|dinner|breakfast|supper)
identity.body:
  - (can|do) you (sneeze|sweat|blink|smell|taste|bleed|burp|use the toilet|shower)
  - do you have (fingers|toes|teeth|lungs|a nose|ears|hair|a stomach)
identity.feelings:
  - are you (capable of|able to feel) (love|emotion|pain|empathy)
identity.purpose:
  - what is your (goal|objective|ambition|function|role) (in life|here)
identity.whatIsAi:
  - (define|explain|how do you define|i want information about|teach me about) (artificial intelligence|ai)
identity.knowsAssistants:
  - (do you know|have you met|have you talked to) (other robots|another robot|any other ai|another machine)
identity.howItWorks:
  - how were you (programmed|trained|put together|designed to work)
identity.lonely:
  - (have you been|were you|do you sit there) waiting (for me|long)

preferences.hobbies:
  - what do you do (for fun|to relax|to unwind) (after work|when you are not working|on weekends)
  - how do you (spend|pass|fill) your (free time|spare time|downtime|leisure)
  - what (activities|past times|interests|passions) do you (have|enjoy)
preferences.likeFood:
  - do you like (cheese|peanuts|butter|eggs|bread|beans|fish|chicken|steak|burgers|tacos|sushi|noodles|pasta|soup|salad|vegetables|bananas|apples|mangoes|sandwiches)
preferences.likeIt:
  - (are you a fan of|are you into|are you keen on|do you enjoy) (it|that|them|this)
preferences.plans:
  - (do you have plans|what are you planning|are you doing anything) for (the break|the holidays|christmas|the weekend|tonight)
preferences.childhood:
  - what (was|has been) the (best|worst|happiest|greatest|scariest) (day|moment) of your life
  - what is your (earliest|fondest|most embarrassing) memory
preferences.travel:
  - where (have you travelled|did you last travel to|would you rather be now|do you want to visit)

capabilities.overview:
  - what (kinds of|sorts of|types of) (things|questions) (can i ask|am i able to ask|can you answer|can you handle)
  - (what|which) (subjects|topics|areas) (do you know|are you good at|can you discuss|are you familiar with)
  - (list|describe) your (skills|abilities|features)
conversation.question:
  - i (need|want|am after) (some information|some answers|some info|an answer)
conversation.somethingToTell:
  - i (want|need|would like) to (say|share|confess|mention) something (to you|important)
conversation.explain:
  - (give me|i want|i need) more (detail|information on that|of an explanation)
conversation.repeating:
  - (is that|that is) (your only|the only) (answer|reply|thing you can say)
  - (you are|stop being|why are you|i wish you were less) repetitive
  - you (say|said) (the same thing|that) (again and again|over and over)
conversation.saySomething:
  - say (a few words|anything at all|something silly|something ridiculous|a random thing|something strange)
  - (be|act|can you be) (silly|goofy|random) for me
conversation.misunderstood:
  - you (are not|have not been) (understanding|getting|following) (me|my point|my question)
conversation.nonsense:
  - i (do not know|can not tell|have no idea) what you (mean by that|are saying|are talking about)

compliments.clever:
  - (that is a|what a) (smart|wise|thoughtful|profound) (answer|point|thing to say)
compliments.wellDone:
  - (amazing|great|nice|impressive|solid) (work|job|effort) there
  - you (are doing|did|have done) (a great|a good|an amazing) job
compliments.name:
  - i (like|love) your (nickname|username|handle)
compliments.userLooks:
  - (do i look|do you find me|do you think i look) (cute|adorable|beautiful|nice|ugly|fat)
  - (do you like|how is) my (hair|outfit|smile|shirt)
compliments.looks:
  - who is (more beautiful|cuter|better looking) (you or me|than you are)
friendship.likeMe:
  - i (hope you|wish you would) like me
  - do you (think i am|find me) (likeable|likable|interesting|funny|smart|annoying|cool|nice)
friendship.areWeFriends:
  - (are you|you are) (my good|still my|truly my) friend
  - are we (good|close|best) friends
friendship.likeYou:
  - you (are|have become) (special|important|dear|precious) to me
flirting.loveMe:
  - (are you|i think you are|you are) (smitten|infatuated|obsessed|in love) with me now
  - do you (adore|fancy|have a crush on|have feelings for) me
flirting.marry:
  - (be|will you be|let me make you) my (husband|wife|spouse|bride)
  - (i want to|let me|i am about to) propose to you
  - (do you want|would you like) to (get married to me|elope|tie the knot)
rudeness.boring:
  - you (are putting me to sleep|make me yawn|make my eyes glaze over|are no fun|bore me to tears|are so lame)

jokes.tell:
  - (tell me|i want|know any|share|recite) (one liners|a wisecrack|a dad joke|a corny joke|something amusing)
  - (tell me a|know a|find me a|got a|i want to hear a) joke about (anything|something|that)
  - what is (the best|the top rated|the most popular|todays|your latest) joke
facts.tell:
  - (tell me|give me|do you know|i want to hear|share) (a fact|a fun fact|some trivia|an interesting fact) about (anything|something)
  - what is (a cool|a neat|an unusual|a unique|a surprising) (fact|piece of trivia)
philosophy.meaningOfLife:
  - what is the (point|purpose|meaning|significance) of (existence|it all|human life|our lives)
  - (does life have|is there) (any|a deeper|a real) (meaning|purpose)
  - (explain|what do you think is|help me understand) the (point|meaning) of life
  - what does life mean (to you|in the end)
games.coin:
  - (flip|toss) a coin (i call|i pick|i choose) (heads|tails)

requests.trivia:
  - who (invented|discovered|wrote|painted|founded|directed|sang|won) (the|it|that)
  - (how tall|how big|how far|how deep|how long|how heavy|how old) is the
  - (when|what year) (was|did) the (war|first)
  - how many (people|miles|species|countries|planets) are (there|in the)
  - what is the (population|height|size|distance|history|origin) of
requests.howThingsWork:
  - how (do they make|do you make) (steel bars|glass|paper|plastic|cement|electricity)
  - what causes (earthquakes|thunder|tides|rainbows)
requests.chores:
  - (can you make|make|cook) (me dinner|me lunch|me breakfast|me a sandwich|dinner for us)
requests.weather:
  - (will it be|is it going to be|is it) (nice|sunny|warm|cold|windy) (out today|outside|tomorrow)
requests.nearby:
  - where is the (nearest|closest) (bathroom|toilet|bank|station|pharmacy)
requests.findThings:
  - (where is|where are|help me find) my (cap|bag|shoes|glasses|wallet|charger)

feelings.sad:
  - i (feel|am feeling|have been) (blue|down in the dumps|low|out of sorts|heavy hearted)
  - (sometimes|most days|lately) i feel sad
  - i (am tired of|want to stop|hate) (feeling|being) sad
feelings.happy:
  - i (feel|am) (over the moon|on top of the world|in high spirits|walking on air|full of joy|tickled pink|content)
  - i am a (happy|cheerful) (person|girl|guy|soul)
  - (what a|such a) happy day
feelings.angry:
  - (i am|that makes me|i have never been so) (ticked off|cheesed off|hopping mad|cross|angry with everyone)
feelings.tired:
  - i (am|feel) (beat|wiped out|spent|bushed|shattered|dead on my feet|running on empty|tuckered out)
sleep.sleepy:
  - (all i want is|i need|i would love) to go to sleep
feelings.lost:
  - i (need to|have to|can not) (figure out|work out|decide) what to do with my life
feelings.overthinking:
  - i need to (clear|sort out|straighten out|quiet) my (mind|head)
boredom.bored:
  - i (am|was) bored (stiff|to tears|out of my mind|all day|silly)
food.hungry:
  - (you are|this is|that is) making me hungry now
  - (i could eat a horse|my stomach is growling|i have the munchies|i need a snack)
daily.personality:
  - i am (a funny|a friendly|an honest|a private|a curious|a serious|an open|a positive|a creative|a stubborn) person
  - i am (a bit of a|such a|the family) (joker|clown|nerd|geek|perfectionist|dreamer)
daily.fromElsewhere:
  - i am (japanese|korean|brazilian|mexican|german|french|russian|italian|spanish|turkish|filipino|canadian|australian|half chinese)
daily.busy:
  - (my day|today|this week) (was|has been) (busy|hectic|packed)
advice.decision:
  - do you think i should (stay|try|go for it|accept|tell them|buy it)
  - should i (go out|stay home|go or stay|do it or not|say yes)
exams.studyTips:
  - i want to (make progress|improve|do better) in my studies
love.findLove:
  - (how|where) (do|can) i meet (a nice guy|a girl|a man|a woman|someone special)
love.crush:
  - i (like|love|am in love with) (this boy|this girl|a guy|a girl|a boy in my class)
love.argument:
  - i (am having trouble|have issues) with my (girlfriend|boyfriend|wife|husband)
work.quit:
  - i (have quit|resigned from|left) my job (and i regret it|and i am not sure about it|yesterday)
grief.pet:
  - my (dog|cat) (has died|died today|passed away) and i am sad
celebrations.christmas:
  - (feliz navidad amigo|joyeux noel|seasons greetings|happy xmas)
travel.traffic:
  - i (hate|am sick of) (traffic jams|the traffic|my long commute)
