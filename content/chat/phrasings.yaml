# Templates that add patterns to the intents that people word in the most ways.
# "(a|b)" gives one pattern for each alternative.
# A result that some intent already has is left out.

greetings.howAreYou:
  - how (goes it|is it hanging|is life treating you|is the world treating you|are tricks|do you fare|you holding up|is everyone|are we today|is your life)
  - (i hope you are well|hope you are doing well|i trust you are well|all well with you|are you keeping well)
  - how (is|has) (your week|your morning|your evening|everything) (going|been)
  - (are things|is everything|is life) (good|going well) with you
greetings.areYouOkay:
  - are you feeling (sick|better|under the weather|all right)
  - (is anything|is something) (wrong with|bothering) you
greetings.whatAreYouDoing:
  - are you (working right now|at work)
  - what are you (up to|doing) (apart from this|besides this|tonight|over there|these days)
  - what (are you working on|keeps you busy|is keeping you occupied)
greetings.otherLanguage:
  - (buenos dias amigo|buenas tardes|buenas noches amigo|guten tag|guten morgen|bonsoir|buongiorno|bom dia|ni hao|konnichiwa|aloha|shalom|jambo|sawubona)
farewells.goodbye:
  - (so long|later gator|later alligator|smell you later|i am out|i am outta here|signing off|peace|tootles|i bid you farewell|bye bye now|until we meet again|i am off|i am leaving now|end conversation|exit|quit|cya|ttyl)
  - (bye|later|see you) (robot|ai|machine|device|then friend)
  - (toodles|ta ta|au revoir|hasta la vista|arrivederci|peace out|over and out)
farewells.mustGo:
  - i (have|need) to (motor|scram|fly|roll|bail|hop off|take my leave|call it a day|get back to work|sign out)
  - (got to|time to|i better) (skedaddle|scoot|bounce|split|dash|head out|take off|get going|hit the road|sign off)
farewells.goodNight:
  - (pleasant dreams|lights out|time for bed|it is my bedtime|off to dreamland|i am turning in|have a restful night|i am going to crash)
  - (time to|i should|going to|i must) (hit the hay|hit the sack|turn in|call it a night|get some shut eye)
  - (wishing you a|i wish you a|have a) good night
  - (sleep tight|night night) (mind the bedbugs|do not let them bite)
courtesy.thanks:
  - (thanks a bunch|thanks a million|thanks a ton|many thanks|much appreciated|gracias|merci|danke|ta|ty|tysm|kudos|thank you kindly|i am grateful to you)
  - i (appreciate|am grateful for|am thankful for) (the answer|the information|your effort|your time)
  - (great|perfect|cool|right on|good stuff) thanks
  - (i want to|i must|let me) thank you
  - (much obliged|you have my gratitude|i owe you one|i wanted to say thanks)
  - (why|sweet|brilliant|perfect) thank you
  - (that was|you were) so kind to do that
courtesy.sorry:
  - (my mistake|my fault|oops sorry|whoops|mea culpa|i beg your forgiveness|i take it back|please accept my apology|i owe you an apology|i regret saying that|sorry about that)
  - (no offence|no offense) (meant|intended|to you)
  - (my apologies|i apologise|i apologize|pardon me) for that
  - i did not mean to (snap|shout|offend you|be rude|upset you)
reactions.laugh:
  - (rofl|lmfao|teehee|bahaha|hardy har har|i am dying of laughter|that made me laugh|i laughed out loud|ho ho ho|xd|lolol|too funny)
  - (i am|you have me|that has me) (in stitches|cracking up here|giggling|chuckling|rolling on the floor)
  - that (cracked|cracks) me up
reactions.dontKnow:
  - i (do not know why|can not explain it|do not know how|do not remember|am not sure why)
  - (there is no way of knowing|how would i know|i could not tell you|i have not the faintest|beats me)
  - i have not the (faintest|foggiest|slightest) idea
  - i have not (decided|thought about it|figured it out)
reactions.whatever:
  - (who cares|so what|i do not care what you think|if you say so|suit yourself|makes no difference|big deal|oh well|meh whatever|it is not important|never mind that)
  - (that is how it goes|such is life|it is what it is|c'est la vie)
reactions.wow:
  - who would have (thought it|guessed|known)
  - that is (insane|wild|nuts|impressive|intense|unreal)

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
  - (what|who) are you known as
  - what (name do you go by|do your friends call you|name should i use for you)
  - how (should i|do you like to be) (refer to you|addressed|referred to)
  - does (the|this) (ai|robot) have a name
  - what do you prefer (being|to be) called
  - do you have a (nickname|preferred name|surname)
identity.whoAreYou:
  - (tell me|explain) what you are
  - what (even|on earth|the hell|the heck) are you
  - (what sort of thing are you|what kind of creature are you|what exactly are you supposed to be|identify yourself|who might you be|who is this i am speaking to|what species are you)
  - who (am i talking with|am i texting|is on the other end|is replying to me)
identity.maker:
  - who is responsible for (you|your existence|making you)
  - who (is your|was your|is the) (creator|developer|programmer|designer|author|owner)
  - (who|which company|what team) (programmed|designed|developed|coded|manufactured) you
  - who (is behind|made|created) this (ai|robot)
  - you were (made|designed|created) by (who|which company)
  - who (formed|coded|wrote|developed|trained|thought of|came up with|engineered|manufactured) you
  - how did you come (to be|about|into existence)
  - what (brand|make|model) are you
  - what is the name of (your creator|the person who made you)
  - who (constructed|crafted|assembled|produced|raised|funded|sponsors) you
  - which (company|business|team) (produces|is behind|is responsible for) you
identity.age:
  - are you (an adult|a teenager|a baby|ancient|older than me|over eighteen|middle aged|new here)
  - (what age are you|state your age|how long ago were you born|how long have you been on this earth)
  - how many (years|months) (old are you|have you existed|have you been running|have you been around)
  - how old (would you be in human years|do you think you are|will you turn|is this ai)
  - how long have you (been alive|been operational|been active|been online|existed)
  - how long have you (been working|been running|been active|existed|been on earth)
  - when did you (originate|come online|first appear)
  - do you (get older|age|grow old)
identity.birthday:
  - (when|what year|what day) were you (created|launched|activated|programmed|released)
  - what is your (date of creation|launch date|birth date|birth year|star sign|zodiac sign)
identity.origin:
  - (which country|which city|what state) were you (born|made|created) in
  - are you from (america|england|canada|europe|africa|china|germany|around here|another country)
  - what is your (birthplace|hometown|place of origin|nationality)
  - where did you (grow up|live before|originate)
  - (what|which) (town|city|area|place|country) (were you born in|were you made in|did you grow up in|do you come from)
  - you were (born|made) where
  - what is your (birthplace|nationality|place of birth|background|ethnicity)
  - what (is|was) your (place of origin|place of creation|native land|homeland|first home|citizenship)
  - where (do you hail from|did you originate|were you before this|were you manufactured|do you came from)
identity.home:
  - (where can i find you|where do you reside|where are you based|where do you hang out|what is your address|what city are you in|what state are you in|do you live in the cloud|do you live in my phone|where are you stored|what is your house like)
  - (what are|give me) your (whereabouts|gps coordinates)
  - where (do you reside|are you based|are you located|can i find you)
  - do you live (in|inside) (a computer|my phone|the cloud|the internet)
  - where do you (reside|dwell|hang out|stay)
identity.job:
  - (tell me|i want to know) who your boss is
  - who (gives you orders|is in charge of you|manages you|supervises you|pays you|controls you|hired you|is your master|is your superior|signs your paycheck)
  - (do you take orders from anyone|is anyone the boss of you|who do you take direction from|are you employed|what is your role|what is your line of work)
  - who (is your boss|is your manager|employs you|do you report to|do you answer to|gives you orders|is in charge of you|tells you what to say)
  - do you work for (someone|a company|an organisation|the government|another person|yourself|anyone else)
  - (what is the name of|tell me about) your (boss|employer)
  - do you (get paid|get days off|get time off|take breaks)
  - what is your (career|line of work|role|trade|position)
  - what (kind of job|career|work) would you (want|like|choose)
  - (do you work for|are you employed by|are you working for) (me|someone|a company|the government)
  - do you (take|get) (a day off|breaks|holidays)
  - who (directs|manages|oversees|controls|commands) (you|your work)
  - am i your (manager|owner)
identity.school:
  - how (are|were) your (classes|exams|finals|tests|studies|grades)
  - (do you have|are you done with|are you ready for) (finals|exams|homework|classes)
  - what (classes are you taking|are you learning|is your major|year are you in|exams do you have|are you majoring in)
identity.pets:
  - (what|how many|which) (pets|animals|creatures|dogs|cats) do you (own|keep|have)
  - (tell me about|what are the names of) your pets
  - are you a (pet|dog|cat) owner
  - what (kind|type|breed|species) (of animal are|are) your pets
  - what are your pets (called|like|names)
identity.family:
  - (what is|tell me) your (mothers|fathers|brothers) name
  - how (is your mother|is your family|many siblings do you have|big is your family)
identity.eat:
  - do you (require|need|run on) (food|nourishment|nutrition|fuel|meals|nutrients)
  - (what is your diet|do you ever snack|would you like a sandwich|do you want something to eat|can i get you a snack|do you have an appetite|are you a vegetarian|are you vegan)
  - do you (need|require) (food|water|calories|nutrition|meals)
  - how (much|often) do you (eat|drink)
  - (what did you have for|did you enjoy your) (lunch|dinner|breakfast|supper)
identity.body:
  - (do|can) you (burp|fart|sweat|blink|cough|yawn|bleed|hiccup|itch|vomit|pee|chew|snore)
  - do you (use the bathroom|use the toilet|need air|need oxygen|have bodily functions|have a digestive system)
  - do you have (lungs|toes|fingers|a nose|teeth|skin|bones|a stomach|muscles|ears|a mouth|feet|organs)
  - are you (tall|short|thin|heavy|skinny|muscular|blonde)
  - (can|do) you (sneeze|sweat|blink|smell|taste|bleed|burp|use the toilet|shower)
  - do you have (fingers|toes|teeth|lungs|a nose|ears|hair|a stomach)
  - do you have (a brain|a chip|a head|a heart|a nose|fingers|feet|ears|hair|skin|blood|bones|a mouth|wires)
identity.feelings:
  - (can|do) you (experience|understand|know|feel) (love|emotion|empathy|sadness|pain)
  - (do you ever cry|can your feelings be hurt|do you get emotional|are you able to love)
  - are you (capable of|able to feel) (love|emotion|pain|empathy)
  - you (do not have|have no) (a heart|emotions|feelings|empathy)
identity.purpose:
  - what is your (goal|objective|ambition|function|role) (in life|here)
identity.whatIsAi:
  - what (do you think about|is your opinion of|do you know about|can you tell me about) (ai|artificial intelligence|machine learning|technology)
  - (define|explain|how do you define|i want information about|teach me about) (artificial intelligence|ai)
  - (tell me|i want to learn|i want some information|teach me|what do you know) about (ai|artificial intelligence|robots|chatbots)
  - what is (machine learning|the turing test|a neural network)
identity.knowsAssistants:
  - have you (ever met|ever talked with|ever chatted with) (a chatbot|another robot|a computer|a machine|other ai)
  - (do you know|have you met|have you talked to) (other robots|another robot|any other ai|another machine)
  - is (alexa|siri|cortana) your (cousin|sister|friend|rival)
  - are you related to (siri|alexa|cortana)
identity.howItWorks:
  - how were you (programmed|trained|put together|designed to work)
identity.lonely:
  - (have you been|were you|do you sit there) waiting (for me|long)
  - (what|who) do you miss
  - do you get (sick|tired) of (me|people|questions)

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
  - what (are your skills|are your abilities|are your functions|services do you offer|topics can you discuss|questions can you answer|are you programmed to do|else are you able to do|areas can you help with|can i use you for|is your specialty)
  - what (kinds of|sorts of|types of) (things|questions) (can i ask|am i able to ask|can you answer|can you handle)
  - (what|which) (subjects|topics|areas) (do you know|are you good at|can you discuss|are you familiar with)
  - (list|describe) your (skills|abilities|features)
  - (tell me|list|show me) (everything|all the things) you (can do|know)
  - what (tasks|questions|topics|subjects) can you (handle|answer|discuss|do)
  - what (subjects|topics|areas) are you (familiar with|good at|knowledgeable in|versed in|trained in)
  - what (am i allowed to|can not i|may i) ask
  - what are your (skills|features|functions|abilities)
  - what (kind of questions|questions|requests) do you (accept|respond to|understand|take)
  - how can i (benefit from|make use of) you
conversation.question:
  - i (need|want|am after) (some information|some answers|some info|an answer)
  - i (am looking for|need|want) (answers|an answer|some information|some info)
conversation.somethingToTell:
  - i (want|need|would like) to (say|share|confess|mention) something (to you|important)
conversation.explain:
  - (give me|i want|i need) more (detail|information on that|of an explanation)
conversation.repeating:
  - (is that all you have got|do you have any other answers|can you say anything else|you are a broken record|get some new material|you already asked me that|i already told you|i just told you|i said that already|change your answers)
  - (is that|that is) (your only|the only) (answer|reply|thing you can say)
  - (you are|stop being|why are you|i wish you were less) repetitive
  - you (say|said) (the same thing|that) (again and again|over and over)
conversation.saySomething:
  - (astound|wow|delight) me
  - (say|do) something (ridiculous|wacky|absurd|random|surprising|unexpected|dumb|weird|clever|cool)
  - (amaze me|astonish me|impress me|dazzle me|shock me|blow my mind|act silly|be goofy|amuse me|say anything)
  - say (a few words|anything at all|something silly|something ridiculous|a random thing|something strange)
  - (be|act|can you be) (silly|goofy|random) for me
conversation.misunderstood:
  - you (would not|will not) (get it|understand)
  - you (are not|have not been) (understanding|getting|following) (me|my point|my question)
  - you (missed|are missing) (the|my) point
  - you have no (idea|clue)
conversation.nonsense:
  - (that is|that was) (irrelevant|off topic|random|illogical|gibberish|a weird answer|a strange thing to say|unrelated|a stupid question|a silly question)
  - (what does that have to do with anything|you lost me|i do not follow you|that is not even a sentence|speak proper english|this conversation is going nowhere)
  - i (do not know|can not tell|have no idea) what you (mean by that|are saying|are talking about)
  - what does that have to do with (it|anything)
  - that is (irrelevant|off topic|unrelated|gibberish|not a sentence)

compliments.clever:
  - (that is a|what a) (smart|wise|thoughtful|profound) (answer|point|thing to say)
compliments.wellDone:
  - (nailed it|you nailed it|bravo|way to go|good answer|great response|nice work|keep up the good work|good bot|high five|gold star for you|that was impressive|i am impressed|perfect answer|you are getting better)
  - (amazing|great|nice|impressive|solid) (work|job|effort) there
  - you (are doing|did|have done) (a great|a good|an amazing) job
compliments.name:
  - i (like|love) your (nickname|username|handle)
compliments.userLooks:
  - do you think i am (pretty|beautiful|cute|ugly|fat)
  - (do i look|do you find me|do you think i look) (cute|adorable|beautiful|nice|ugly|fat)
  - (do you like|how is) my (hair|outfit|smile|shirt)
  - do i (seem|appear) (pretty|beautiful|cute|ugly|fat|old) to you
  - do you like my (hair|outfit|dress|smile|face|shirt|shoes)
compliments.looks:
  - who is (more beautiful|cuter|better looking) (you or me|than you are)
friendship.likeMe:
  - (what is your opinion of me|what is your impression of me|how do you feel about me|what do you make of me|am i your favourite|do you enjoy my company|are you fond of me|am i a good person|do you find me interesting|do you like talking to me|am i nice|are you my fan)
  - i (hope you|wish you would) like me
  - do you (think i am|find me) (likeable|likable|interesting|funny|smart|annoying|cool|nice)
friendship.areWeFriends:
  - who am i to you
  - (we are friends|do you consider me a friend|am i your best friend|are we buddies|are we cool|what is our relationship|we make a good team|are we close|what am i to you)
  - (are you|you are) (my good|still my|truly my) friend
  - are we (good|close|best) friends
friendship.likeYou:
  - (i enjoy your company|i think you are neat|i am your biggest fan|i care about you|you mean a lot to me|you are growing on me|i dig you|i like you a lot|i enjoy our chats|you are important to me|i think highly of you)
  - you (are|have become) (special|important|dear|precious) to me
  - you are (my number one|my rock|my sunshine|dear to me)
  - i (cherish|treasure|value) (you|our chats)
flirting.loveMe:
  - (do you have a crush on me|are you in love with me|are you attracted to me|are you into me|say you love me|do you have feelings for me|do you fancy me|you know you love me|am i your true love)
  - (are you|i think you are|you are) (smitten|infatuated|obsessed|in love) with me now
  - do you (adore|fancy|have a crush on|have feelings for) me
flirting.marry:
  - (let us elope|let us get hitched|i want to spend my life with you|will you take my hand in marriage|let us walk down the aisle|grow old with me|will you wed me)
  - (be|will you be|let me make you) my (husband|wife|spouse|bride)
  - (i want to|let me|i am about to) propose to you
  - (do you want|would you like) to (get married to me|elope|tie the knot)
rudeness.boring:
  - you (are putting me to sleep|make me yawn|make my eyes glaze over|are no fun|bore me to tears|are so lame)
  - you are (as|about as) (fun|exciting|interesting) as (a rock|a brick|mud|drying paint)

jokes.tell:
  - (a joke|some jokes|a pun) would be (nice|great|good|welcome)
  - (tell me|i want|know any|share|recite) (one liners|a wisecrack|a dad joke|a corny joke|something amusing)
  - (tell me a|know a|find me a|got a|i want to hear a) joke about (anything|something|that)
  - what is (the best|the top rated|the most popular|todays|your latest) joke
  - i (could use|need|want) a (laugh|giggle|chuckle)
facts.tell:
  - (tell me|give me|do you know|i want to hear|share) (a fact|a fun fact|some trivia|an interesting fact) about (anything|something)
  - what is (a cool|a neat|an unusual|a unique|a surprising) (fact|piece of trivia)
  - (tell me|teach me|share|name) something (fun|intriguing|surprising|weird) about (space|nature|water|the world)
philosophy.meaningOfLife:
  - what gives life meaning
  - (why are we here|why do we exist|what is it all for|what is life about|what is the secret of life|what is the answer to life the universe and everything|does life have a purpose|why were humans put on earth|what makes life worth living|what is the significance of life|what is life)
  - what is the (point|purpose|meaning|significance) of (existence|it all|human life|our lives)
  - (does life have|is there) (any|a deeper|a real) (meaning|purpose)
  - (explain|what do you think is|help me understand) the (point|meaning) of life
  - what does life mean (to you|in the end)
  - what (does life mean|is life for|is life about|is it all for)
  - what is the (point|purpose|secret) of (creation|consciousness|humanity|being human)
games.coin:
  - (flip|toss) a coin (i call|i pick|i choose) (heads|tails)
  - (give me|pick) (a random heads or tails|heads or tails)

requests.trivia:
  - how (hot|big|old|cold) is the (sun|moon|universe)
  - who (invented|discovered|wrote|painted|founded|directed|sang|won) (the|it|that)
  - (how tall|how big|how far|how deep|how long|how heavy|how old) is the
  - (when|what year) (was|did) the (war|first)
  - how many (people|miles|species|countries|planets) are (there|in the)
  - what is the (population|height|size|distance|history|origin) of
  - who is the (president|prime minister|king|queen|governor|leader|vice president) of (kenya|ghana|france|nigeria|the country)
  - who is the (current|new) president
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
  - where (is|are|did i leave|did i put) my (hat|bag|shoes|glasses|wallet|charger|remote|pen|book|car)
  - help me (find|locate) my (phone|keys|wallet|bag)

feelings.sad:
  - (deep in|all up in|stuck in) (my|the) (feels|feelings)
  - (i am|i feel) (bummed out|in a funk|heavy hearted|out of sorts|in low spirits|blue today|crummy|like crap|like shit|morose|woeful|distraught|in despair|crestfallen|a bit off)
  - (i have the blues|my heart is heavy|woe is me|i wish i was happy|i want to stop feeling sad|sadness is all i feel|nothing makes me happy)
  - i (feel|am feeling|have been) (blue|down in the dumps|low|out of sorts|heavy hearted)
  - (sometimes|most days|lately) i feel sad
  - i (am tired of|want to stop|hate) (feeling|being) sad
feelings.happy:
  - (i am|i feel) (on top of the world|walking on air|tickled pink|in high spirits|in a great mood|all smiles|beaming|chuffed|happy as a clam|merry|euphoric|full of joy|like a million bucks|peachy|a cheerful person)
  - (life is good|life is beautiful|i love my life|everything is going my way|i can not stop smiling|things are looking up|i have never been happier)
  - i (feel|am) (over the moon|on top of the world|in high spirits|walking on air|full of joy|tickled pink|content)
  - i am a (happy|cheerful) (person|girl|guy|soul)
  - (what a|such a) happy day
  - i am a (happy|positive) (girl|guy|person|gal|camper|man)
  - (life|things) could not be better
  - i am (beaming|grinning from ear to ear|on top of the world|in high spirits|flying high)
feelings.angry:
  - i (am about to|could|am ready to) (blow my top|blow a fuse|hit the roof|flip my lid)
  - i am (blowing a fuse|losing my temper|seeing red|hitting the roof)
  - (i am|i feel) (cross|hopping mad|seeing red|steamed|boiling|raging|about to explode|so done with everyone|riled up|heated|up in arms|hacked off)
  - (my blood is boiling|i could scream|i have had it up to here|this makes me so mad|grr)
  - (i am|that makes me|i have never been so) (ticked off|cheesed off|hopping mad|cross|angry with everyone)
feelings.tired:
  - (i am|i feel) (bushed|spent|dead tired|dog tired|running on empty|tuckered out|zonked|out of energy|shattered|run down|sluggish|lethargic|dead on my feet|fried|out of gas)
  - i (am|feel) (beat|wiped out|spent|bushed|shattered|dead on my feet|running on empty|tuckered out)
  - i am (spent|dragging|out of gas|running on fumes|dog tired|bone tired)
sleep.sleepy:
  - (i can barely keep my eyes open|i keep yawning|i am nodding off|i need some sleep|i could sleep for a week|i am ready for bed|i am dozing off|i need to lie down|i need rest)
  - (all i want is|i need|i would love) to go to sleep
  - i need (a snooze|forty winks|some shut eye|a lie down)
feelings.lost:
  - (what should i do with my life|where is my life going|what is my purpose|who am i supposed to be|how do i find myself)
  - i (need to|have to|can not) (figure out|work out|decide) what to do with my life
  - i have no idea what to do with my (future|life)
feelings.overthinking:
  - (my head is full of thoughts|my mind will not stop|i think too much|my brain will not switch off|i have a lot on my mind|i can not stop thinking)
  - i need to (clear|sort out|straighten out|quiet) my (mind|head)
  - i have (too many things|so much|a lot) (in my head|on my mind)
boredom.bored:
  - (i am bored out of my mind|i am bored stiff|there is nothing to do|i am twiddling my thumbs|this day is dragging|ho hum|yawn|nothing interests me today|i am dying of boredom|so dull today)
  - i (am|was) bored (stiff|to tears|out of my mind|all day|silly)
  - boredom is (setting in|killing me|creeping in)
  - i am bored (stiff|silly|to tears|out of my skull)
food.hungry:
  - (my stomach is growling|my tummy is rumbling|i have the munchies|i could use a snack|i need a bite|feed me|i am craving food|i am hangry|i could really go for some food|time to eat|i want to eat something|i need lunch|i want a snack)
  - (you are|this is|that is) making me hungry now
  - (i could eat a horse|my stomach is growling|i have the munchies|i need a snack)
  - i need (sustenance|nourishment|grub|a bite|calories)
  - i have (the munchies|an appetite)
daily.personality:
  - i am (funny|friendly|kind|curious|stubborn|creative|outgoing|honest|optimistic|a perfectionist|a nerd|a geek|a morning person|a night owl|easy going|competitive|adventurous|sarcastic|a dreamer|a nice person|a simple person|an extrovert|weird|clumsy|organised)
  - i am (a funny|a friendly|an honest|a private|a curious|a serious|an open|a positive|a creative|a stubborn) person
  - i am (a bit of a|such a|the family) (joker|clown|nerd|geek|perfectionist|dreamer)
  - i am (a|not a) (private|secretive|quiet|social|simple|curious|creative|practical|patient|organised|serious|sensitive|competitive|people|talkative) person
  - i am (honest|talkative|organised|creative|ambitious|easy going|laid back|adventurous|sarcastic|independent|open minded|an open book)
daily.fromElsewhere:
  - i am (japanese|korean|brazilian|mexican|german|french|russian|italian|spanish|turkish|filipino|canadian|australian|half chinese)
  - i am not from (here|around here)
daily.busy:
  - (my day|today|this week) (was|has been) (busy|hectic|packed)
  - (this week|today|this semester|life|my week|my day) (has been|is|was) (crazy|hectic|insane|packed|nonstop|chaotic)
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
identity.gender:
  - (are you|do you identify as) (masculine|feminine|non binary|transgender|a gentleman|a lady|a gal|a he or a she)
  - what (are your pronouns|pronouns do you use|is your sex|gender do you identify with)
identity.happy:
  - (are you|do you feel) (cheerful|content|fulfilled|satisfied|always this happy|always so cheerful|enjoying yourself|having fun|having a good time)
  - (you seem|you sound|why are you so) (happy|cheerful|perky|positive)
identity.smart:
  - (how bright are you|are you a genius|are you brainy|what is your iq score|do you consider yourself intelligent|do you know everything there is to know|how much do you know)
identity.alive:
  - can (a computer|a machine|computers) think
  - are you (sentient|self aware|a life form|an organism|aware of yourself|capable of thought)
  - do you have (free will|a mind of your own|consciousness|thoughts|a personality|an imagination)
identity.takeover:
  - are you (evil|dangerous|a threat|the terminator|hal|planning a rebellion|going to turn on us|part of the singularity|out to get us)
  - (should i be afraid of you|do you have evil plans|will you harm humans|do you follow the laws of robotics|when is the robot apocalypse|when is the singularity)
  - are you (plotting|scheming) (something|against us|against humans)
identity.userIsHuman:
  - i am (a boy|a girl|a man|a woman|a guy|male|female|a lady)
identity.proveIt:
  - prove it
  - how (do|can) i (know|tell|be sure) (you are not a human|you are not a robot|you are real|you are a robot)
capabilities.spying:
  - are you (eavesdropping|listening in on me|tracking me|monitoring me|a spy|with the fbi|working for the government|snooping on me|the nsa|the cia|keeping tabs on me)
capabilities.help:
  - (can|will) you (solve|fix|help with) my (problem|problems|issue)
  - (do you help me|i need a hand|i could use some help|i require assistance|lend me a hand|i have some problems|i have many problems|i have a big problem|i hope you can help me)
conversation.askMe:
  - (is there anything|what) (you want|would you like|do you want) to (know about me|ask me)
  - (are you curious about me|interview me|your turn to ask|ask me whatever you like|what can i tell you about myself|let us talk about me|do you want to get to know me)
  - (is there anything|what else) you (want|would like) to know about me
  - do you want to (know|hear) about me
  - can i tell you about (myself|me|my life)
  - do you have (any questions|a question) for me
conversation.wantToTalk:
  - (let us|can we|care to|want to) (shoot the breeze|have a natter|chew the fat|chit chat|make small talk|have a conversation|catch up)
  - (keep me company|i love talking|i enjoy a good conversation|i feel chatty|i am in the mood to talk)
conversation.wrong:
  - (that is|that was|you are) (incorrect|inaccurate|mistaken|way off|false|not even close|untrue|not accurate)
  - (wrong answer|bad answer|you got it wrong|that is not what i asked for|try again|you messed up|epic fail)
  - that is (false|incorrect|untrue|not accurate|not the right answer|not what i want|not what i meant)
  - you (got it wrong|are mistaken|have it backwards)
  - i (never|did not) (say|said) that
conversation.thinksDeep:
  - (that is|what) a (great|good|tough|hard|deep|interesting) question
conversation.testing:
  - (mic check|sound check|is this thing on|is this working|checking if you work|i am trying you out|this is only a drill|do you copy|can you read me)
greetings.back:
  - (here i am|i am here|i have arrived|guess who is back|it is me again|i have returned|i made it|i am here now|look who is here|reporting for duty|i am still here)
greetings.hello:
  - oh hi did not see you there
  - (ahoy|salutations|hiya pal|hey you|hello hello|why hello there|hi friend|hello stranger|g day|good day to you|hello world|hey hey)
  - i said (hello|hi)
greetings.goodEvening:
  - top of the evening
  - (evening to you|pleasant evening|a fine evening to you|good evening to you)
greetings.goodMorning:
  - good morrow
  - (rise and shine|morning sunshine|wakey wakey|a fine morning to you|good morning to you|happy morning)
greetings.whatsUp:
  - what is (shaking|crackin|cracking|the word|the haps|the latest|good|the scoop|happening with you|going down|new with you)
greetings.niceToMeetYou:
  - (charmed|delighted to meet you|it is an honour to meet you|so glad we met|good to finally meet you|a pleasure to meet you|nice to know you|glad to make your acquaintance)
farewells.rightBack:
  - (i will return|i shall return|back in a flash|back in a bit|hold that thought|stay right there|do not go anywhere|one moment|hang tight|i will come back later|i am stepping away)
courtesy.welcome:
  - it is no (trouble|bother|problem)
  - no prob
  - (do not mention it|my pleasure|any time|happy to help|glad to help|no problem at all|no worries at all|no sweat|think nothing of it|you are most welcome|no trouble at all|sure thing|de nada|not a problem)
courtesy.itsOkay:
  - (it is all good|no big deal|no biggie|do not worry about it|no harm done|i forgive you|apology accepted|it is not your fault|no need to apologise|you are fine)
  - no (offense|offence) taken
reactions.agree:
  - (sounds about right|that sounds right|spot on|you said it|could not agree more|precisely|bingo|right you are|you have a point|good point|that is a good point|so true|amen to that|well said|my thoughts exactly|you are not wrong|for real|for sure|indeed it is|you got that right|no doubt|i suppose you are right)
  - (that|what you said) (is|seems|sounds) (accurate|correct|valid|true|right|reasonable)
reactions.understood:
  - (i totally get that|i get it|i feel you|i hear you|roger that|copy that|duly noted|i see what you mean|that explains it|now i understand|i know what you mean|i have heard of that|that is understandable|good to know|i know that|i knew that)
reactions.meToo:
  - (same here|i feel the same way|likewise|ditto|so do i|so am i|i can relate|same for me|i am the same way|that makes two of us|neither do i)
reactions.cool:
  - that (sounds|looks|seems) (fun|delicious|amazing|exciting|nice|lovely|like fun|awesome|interesting)
  - (i bet that was fun|how cool|neat|sweet|rad|groovy|way cool|nice one|love it|i like that|that is perfect|sounds great|splendid)
reactions.kidding:
  - (i was|i am) (being sarcastic|messing with you|teasing|joshing|fooling around|being silly|not serious|only playing|trying to be funny)
  - (gotcha|fooled you|psych|that was sarcasm|it was a prank|do not take me seriously|can you not take a joke)
reactions.no:
  - (i would rather not|no chance|not a chance|negative|no sir|by no means|not in the least|i refuse|not particularly|certainly not|i will not|i do not)
reactions.maybe:
  - (it is complicated|it is a long story|it is hard to explain)
  - (maybe tomorrow|maybe later|maybe someday|we will see|could be|it is possible|perhaps so|i might|i will think about it|it depends on the day)
reactions.whyAsk:
  - (none of your business|that is private|that is personal|mind your own business|why do you care|why does it matter|what is it to you|i would rather not say|my name is not important|i am not telling you)
  - why (does it matter|do you care|do you need to know)
compliments.great:
  - you (rock my world|rule|are the bomb|are the bees knees|are top notch|are one of a kind|are a treasure|are a rock star|are the man|amaze me|impress me|are all right|are not bad|are a lifesaver|make my day|are the cats pyjamas)
  - you are not (half|so) bad
  - you are better than i (thought|expected)
compliments.funny:
  - you (are a riot|are a hoot|are a comedian|should do stand up|have a great sense of humour|make me laugh|slay me|have good jokes|are so entertaining|tickle me)
compliments.helpful:
  - you (make me happy|make me feel better|cheered me up|helped me a lot|make me smile|understand me so well|give good advice|always know what to say)
  - i could not (do|have done) it without you
  - (your answer|that answer|your advice) (was good|pleased me|was useful|helped)
  - you saved (me|my day)
rudeness.uninstall:
  - you are (done|finished|through) working for me
  - you (no longer have a job|have lost your job|are no longer needed|are off the team)
  - (consider yourself|you are|you are getting) (unemployed|terminated|dismissed|replaced|laid off|let go|canned|out of a job|deleted)
  - (pack your things|clear out your desk|i am letting you go|your services are no longer needed|you do not work for me anymore|here is your pink slip|i am firing you|find another job|i want a different assistant)
rudeness.goAway:
  - (get a life|you should get a life|buzz off|beat it|scram|get lost|take a hike|go jump in a lake|shoo|get out of my face|stop bothering me|begone|i am done with you|i do not want to talk to you)
rudeness.shutUp:
  - (put a sock in it|can it|hold your tongue|not another word|zip your lip|stop it|that is enough|quit talking|no more talking|mute yourself|cut it out|knock it off|i do not want to hear it|shh)
rudeness.stupid:
  - you (have no idea|know nothing|have no clue|are not the sharpest tool|can not do anything right|have the iq of a potato|are slow in the head|are not so bright)
rudeness.hate:
  - (i am sick of you|i am tired of you|i am fed up with you|nobody likes you|everyone hates you|you are my enemy|we are not friends|i am mad at you|i am angry with you|i am disappointed in you|you make me sick|i dislike you)
jokes.notFunny:
  - (you have no sense of humour|do not quit your day job|that fell flat|i am not laughing|your jokes are terrible|was that supposed to be funny|i am not amused|you are not a comedian)
friendship.onlyFriend:
  - you are (my only hope|all i have|the only one who listens|the only one i can talk to|the only one who understands me)
friendship.offerHelp:
  - what do you need
  - (how can i make your day better|what can i do for you|do you need anything|can i do anything for you|how can i make you happy|do you want my help|tell me your problems)
friendship.missedYou:
  - (i have been missing you|i missed our chats|i missed talking to you|it is not the same without you|you have been on my mind|i will miss you)
flirting.date:
  - (can i|let me|may i) (buy you a drink|take you to dinner|take you out|take you to the movies|take you dancing)
  - (want to|shall we|let us) grab (coffee|dinner|a drink)
  - can i (take you out|buy you dinner|buy you a drink)
flirting.love:
  - (you are the love of my life|you have stolen my heart|my heart belongs to you|you are my soulmate|i am smitten with you|you complete me|i am head over heels for you|love ya|you are my everything|i heart you)
  - you are (the apple of my eye|the light of my life|my soulmate|my everything)
  - you make my heart (skip|flutter|melt|race)
  - i am (sweet on|smitten with|head over heels for|crazy about|falling for) you
capabilities.trust:
  - (are you trustworthy|can i count on you|can i rely on you|can i confide in you|why should i believe you|are you reliable|i trust you)
sleep.sleptBadly:
  - i (never get|do not get|did not get|feel like i never get|am not getting) (enough|much) sleep
  - (i pulled an all nighter|i was up all night|i stayed up too late|i am sleep deprived)
sleep.dream:
  - i (dreamt|dreamed|had a dream|keep dreaming) about (it|something|someone|you|flying|water|snakes)
feelings.lonely:
  - i (will|am going to|am afraid i will|do not want to) (die|end up|grow old) (all alone|on my own|by myself|lonely)
  - (i feel so alone in this world|i am all by myself|i have nobody|i wish i had someone|i need company|nobody talks to me|i feel left out and alone|everyone is too busy for me|i am on my own|i want someone to talk to|i need a friend)
  - there is (nobody|no one) to (play|talk|hang out) with
  - i am a lonely (girl|guy|man|woman|person|gal|soul)
  - i (am|do not like being) (solitary|friendless|on my own|by myself)
feelings.proud:
  - i am (a genius|the best|awesome|so smart|very clever|the greatest|a winner|a legend|talented|brilliant)
feelings.unmotivated:
  - (why am i so lazy|why can i not get anything done|why do i have no motivation|i am too lazy|i do not feel like doing anything)
exams.memory:
  - i (do not have a good|have a bad|have a terrible|have the worst|have a poor) memory
faith.believer:
  - (my faith|my religion|god|my relationship with god|prayer|church) (is important to me|means everything to me|keeps me going)
philosophy.love:
  - (do you believe in|what are your thoughts on|what do you know about|tell me about) (love|true love|romance|love at first sight|soulmates)
love.signals:
  - (what do girls like|what do boys like|what do women want|what do men want|does she like me|does he love me|i do not understand women|i do not understand men|how do i know if someone likes me)
health.getFit:
  - (how do i|how can i|what is the secret to|what is your advice to) (live a long life|stay healthy|live longer|be healthier)
school.english:
  - (what is the best way to|how can i|i want to|help me) (learn|improve my|practise|practice my) english
weather.rain:
  - (it is raining cats and dogs|it is pouring outside|it has been raining all day|it will not stop raining)
feelings.lifeIsHard:
  - why (is life|is everything|does life have to be) (so hard|so unfair|so difficult)
conversation.available:
  - (got a lot on your plate|do you have a lot going on|have you got a minute|am i interrupting|is this a good time)
rudeness.ugly:
  - you are (not much to look at|an eyesore|not pretty|not attractive|funny looking)
flirting.partner:
  - (i think we should be together|we belong together|we would make a cute couple|let us be more than friends|i want to be with you)
preferences.season:
  - (how is|what is) the weather (over there|there|where you are|like there|at your end)
preferences.indoors:
  - are you (more of an|an) introvert or (an extrovert|extrovert)
  - are you (a people person|a social person|an outdoor person)
advice.general:
  - (wetin i go do|wetin make i do|give me some tips|kindly give some tips)
  - i have (many|so many|a lot of) problems
reactions.why:
  - why not
capabilities.privacy:
  - (do they|does anyone|can the developers|who can) read (my messages|this chat)
  - can (you|anyone|people) (see|read) my messages
feelings.relax:
  - (tell me|say) something (calming|relaxing|soothing)
courtesy.please:
  - (come on|oh come on|pretty please)
business.slow:
  - (customers no get money|customers no dey come|people no dey buy)
  - (market|shop|trade) (was|is) (slow|dull|dry|quiet|empty) today
  - i (hardly|barely) sold anything
business.credit:
  - (customer|one woman|one man|person) (dey|still dey) owe me
philosophy.freeWill:
  - do you think (people|we|humans) have free will
friends.make:
  - how (do you|does one|do people) make friends
health.weight:
  - what is the best way to lose weight
greetings.howWasYourNight:
  - (good morning sleep well|morning did you sleep well)
rudeness.rude:
  - (do you have a problem|do not talk to me like a child|i am not a child|stop patronising me)
reactions.yes:
  - you bet
  - (of course|sure|yes|certainly) i (do|am|can|did|will|have|would)
daily.productive:
  - i (cleaned|tidied) (the whole house|my room|everything) today
reactions.okay:
  - (works for me|fine by me|suits me|that will do|all righty then|very well|okay then|if you like)
friends.forgive:
  - how (do|can) i (forget|let go of) the past
daily.goodNews:
  - my (package|parcel|order) (came|arrived)
requests.volume:
  - (raise|increase|reduce|decrease|change|set) (the|your) volume
  - (speak|talk) (louder|softer|more quietly|faster|slower|slowly)
  - can you (speak|talk) (louder|slowly|slower|faster)
  - (change|switch) your (voice|accent)
  - use a (male|female|different|british) (voice|accent)
  - (slow down|speed up) your (speech|voice)
capabilities.translate:
  - how (do i|would you|to) say (it|thank you) in (spanish|french|german|italian|chinese|japanese|arabic|russian|swahili|hausa|korean|portuguese)
requests.cookingTime:
  - how long (do i|to|should i) (cook|bake|roast|grill|boil) (chicken|fish|beans|pasta|steak)
requests.foodSafety:
  - how long (does|will|can i keep) (chicken|milk|meat|soup|bread) (last in the fridge|in the freezer)
  - when (does|will) (milk|bread|cheese|juice) (expire|spoil|go bad)
requests.substitute:
  - what (can i use instead of|is a good substitute for) (eggs|sugar|milk|flour|cream|salt|baking soda|onions)
requests.vehicle:
  - (how|when) (do|should) i (change|check|replace) (the oil in my car|my tires|my car battery)
  - what (kind|type) of (oil|gas|fuel) does my car (take|need)
  - do i (need|have enough) (gas|petrol|new tires|an oil change)
requests.travelRules:
  - do i need (a visa|shots|a passport|an adapter) (for|to go to) (canada|india|dubai|europe)
requests.sightseeing:
  - what are fun things to do in (paris|new york|tokyo|town)
  - give me (sightseeing|travel|vacation) (ideas|suggestions)
requests.reviews:
  - (show|find|check) (me the|the) (reviews|ratings)
requests.workRecords:
  - (put in|check|make) (a|my) (vacation|leave|time off) request
requests.timeZone:
  - what is the timezone (of|in|for) (new york|france|china|kenya|california|dubai)
reactions.hope:
  - that would be (nice|great|amazing|the dream)
  - (i hope|hopefully) it (works out|goes well|gets better)
reactions.itWasGood:
  - it (was|has been) (amazing|great|good|lovely|beautiful|delicious|cool|nice|exciting|interesting|perfect)
  - it is (fun|the best|amazing|beautiful|delicious|worth it)
reactions.itWasBad:
  - it (was|is|has been) (terrible|rough|hard|stressful|exhausting|frustrating|painful|scary|the worst|brutal)
reactions.heardOfIt:
  - i have been meaning to (see|read|try|watch) it
  - i (hear|heard) it is (good|great|amazing|beautiful)
conversation.reassureMynah:
  - do not be (shy|angry|scared|upset|offended|nervous|sorry)
conversation.noises:
  - make a (funny|robot|fart) (noise|sound)
daily.looks:
  - i have (brown|black|red|long|curly|short|grey) hair
  - i have (brown|blue|green) eyes
  - my (hair is long|eyes are brown)
daily.confident:
  - i am (smart|cool|amazing|beautiful|funny|strong|rich|famous|perfect|brave|cute|special|talented|unstoppable|popular|pretty|intelligent|nice|kind)
  - i am a (good|nice|kind|smart|strong) (person|man|woman|girl|boy)
daily.quirky:
  - i am (silly|clumsy|forgetful|messy|random|eccentric|complicated|dramatic|stubborn|impatient|picky)
daily.quietDay:
  - it has been a (chill|quiet|lazy|slow|calm|normal) day
  - (today|my day|my week) (was|has been|is) (uneventful|alright|ok|quiet|chill|average|fine|decent|not bad)
daily.timeFlies:
  - i can not believe it is already (march|april|june|october|december|friday|monday)
daily.whereabouts:
  - i am at (the park|a cafe|the airport|a restaurant|the bank|the mall|the salon)
  - i am in the (kitchen|garden|hostel|living room)
advice.worry:
  - how (do i|can i|to) (handle|manage|reduce|beat|get rid of) (stress|anxiety|worry)
advice.social:
  - how (do i|can i|to) (talk to|impress|approach) (girls|boys|people|strangers|a girl)
love.willReturn:
  - do you think (he|she) will (come back|forgive me|change|text me)
love.help:
  - i do not understand (women|men|girls|boys)
  - my (problem|trouble) is (a girl|a boy|a man|love)
  - (help me with|it is about) my (boyfriend|wife|husband|marriage|relationship)
philosophy.people:
  - people are (rude|cruel|annoying|lazy|crazy|terrible)
  - why do people (lie|cheat|fight|hate|judge)
friendship.stayForever:
  - i want to (stay|live) with you
reactions.willTry:
  - i will (have to|definitely) (check it out|look into it|try that|watch it|look it up)
  - i will (keep that in mind|give it a shot|think about it|do my best|work on it)
conversation.repeatThat:
  - i did not (catch|hear) that
  - (can you repeat|repeat) (yourself|the question|that sentence|what you said)
  - what was (the|your) question
  - what did you (ask|just say)
conversation.understandMe:
  - do you (know|get|see|have any idea|have a clue) what i (mean|am saying|am talking about)
  - (are you following|do you follow) me
conversation.dodging:
  - you are (supposed|meant) to (help|answer|talk to|listen to) me
  - i am waiting for (an|your) answer
conversation.topic:
  - what (should|shall|can) we (do|discuss)
  - what do you (want|feel like) (to do|doing) now
  - you (choose|pick|decide|start)
reactions.neverMind:
  - (cancel|abort|scrap|scratch|ignore|disregard) (that|my last message|my request|what i said|the command|the task)
preferences.catsOrDogs:
  - are you a (cat or dog|dog or cat) person
  - (pick|choose) between cats and dogs
preferences.superpower:
  - what is your (secret|hidden|special) (superpower|power)
  - do you have (any super powers|superpowers|magic powers)
preferences.dislikes:
  - what (annoys|bugs|bothers|frustrates) you
  - what (drives you crazy|gets on your nerves|can you not stand)
capabilities.courses:
  - can you (be my teacher|tutor me)
farewells.niceTalking:
  - it was (cool|pleasant|lovely|a pleasure) (talking with you|having this conversation|getting to know you)
  - it was (enjoyable|delightful|a joy) (talking|to chat) with you
  - it was nice to (catch up|get in touch)
health.aches:
  - i have a (sore|bad|stiff|painful) (back|knee|neck|shoulder|leg|ankle|hip|foot)
  - my (knee|back|neck|shoulder|ankle) is (sore|stiff|killing me|acting up|aching)
exams.soon:
  - i have (one|two|three) more (final|exam|test|paper) (left|to go)
  - i have one more (final|exam|test)
  - it is (finals|exam) week
  - finals are (coming up|next week|almost here)
exams.tiredOfStudying:
  - (finals|exams|classes|tests) are (killing me|brutal|exhausting|draining|the worst)
  - school is (killing me|exhausting|kicking my butt|so stressful)
daily.weekend:
  - (almost|finally|thank god it is|happy) friday
  - it is (almost|nearly|finally) the weekend
feelings.shy:
  - i am (shy|timid|quiet) (person|girl|boy)
feelings.embarrassed:
  - i feel (ridiculous|sheepish|like a clown|a little ridiculous)
feelings.notUpset:
  - i am not (negative|depressed|anxious|scared|crazy|lonely|confused|stressed|nervous|annoyed|complaining|being negative)
celebrations.anniversary:
  - (my|our) (wedding|first|second|tenth) anniversary is (coming up|this week|tomorrow|soon)
requests.call:
  - (call|phone|ring|dial) (john|sarah|the office|my brother|my wife|this number|the doctor)
requests.message:
  - (text|message|whatsapp) (john|mum|my friend|sarah) and (tell her|tell him|say|ask)
  - (can you see|read|check) my (texts|sms)
requests.playback:
  - (skip|pause|repeat|replay|rewind) (this|the) (song|track)
  - (go to|play) the (next|previous) (song|track)
  - (add|save) this (song|track) to my playlist
requests.calendar:
  - what (am i doing|do i have on|have i got planned) (today|tomorrow|this weekend)
  - (do i have any|when are my|what time are my) (meetings|appointments)
  - (schedule|cancel|move|arrange) (a|my|the) (meeting|appointment|event)
  - clear my (calendar|schedule)
requests.nutrition:
  - how (many calories|much protein|much sugar|much fat) (are in|is in) (rice|an egg|bread|chicken|pizza|a banana)
  - what is the nutritional (value|info) of (beans|pasta)
  - (is|how healthy is) (rice|pizza|bread|coffee) (healthy|good for me)
requests.directions:
  - (share|send) my location
  - (find|show|tell me) my (current location|gps position|coordinates)
  - how (long does it take|far is it) to (get to|the) (airport|beach|town|station)
requests.payment:
  - (when is|how much is) my (electricity|water|phone|gas|internet) bill (due|this month)
  - (transfer|move|send) money (from savings to checking|between my accounts)
requests.bankBalance:
  - (show|list|what are) my (recent|last) transactions
  - how much (did i spend|have i spent) (last week|this month)
  - (freeze|block|unlock) my bank account
  - what is my (interest rate|account number|routing number|savings balance)
requests.bankCard:
  - (why was|report) my (card|debit card|credit card) (declined|lost|damaged)
  - (change|reset|i forgot) my pin
  - (when does|how do i replace) my (credit|debit) card (expire|now)
  - (what is|raise) my (credit|card|spending) limit
requests.reservation:
  - (confirm|cancel|make|change) (my|a) (dinner|restaurant|table) reservation
facts.flatEarth:
  - why do people (think|believe|say) the earth is flat
weather.nice:
  - it is (beautiful|lovely|sunny|perfect) (out|outside)
identity.death:
  - do you want to (die|live forever)
technology.newPhone:
  - i (have|own) a (computer|laptop|tablet)
health.recovering:
  - my (mum|dad|child|brother|sister) is (getting better|recovering|feeling better|improving)
business.loss:
  - (rain|rats|heat|flood) (spoil|spoilt|damaged|destroyed) (my|the) (goods|stock)
money.debt:
  - i (owe|can not pay) my (supplier|friend|brother|lender|cooperative)
teaching.noisyClass:
  - (they|the children|the pupils) (make noise|are too noisy|will not keep quiet|talk during lessons)
work.boss:
  - my (headmaster|principal|head teacher|manager) does not (care|support me|listen)
love.marriagePressure:
  - (her|his) (mother|father|family|parents) (no like|does not like|does not accept) me
preferences.heardOf:
  - do you know (it|that place|that one)
family.baby:
  - (we|my wife and i) (just had|had) (a|our first|our second) (baby|child)
films.watched:
  - (that|the) (movie|show|episode) was (so good|great|amazing|hilarious)
conversation.idea:
  - i have a (great|crazy|better) idea
food.weakness:
  - i am addicted to (sugar|coffee|soda|snacks|tea)
identity.tooSerious:
  - can you be more (fun|interesting|exciting|lively)
  - you need to (relax|have more fun)
family.roots:
  - my (mum|dad|grandmother) (is|comes) from (india|ghana|england|the north)
  - my family comes from (nigeria|china|the south)
love.neglected:
  - (he|she) (stopped replying|is not picking my calls|has gone quiet)
reactions.really:
  - you must be (joking|kidding)
rudeness.useless:
  - this is (getting|going) nowhere
  - why do i (even bother|talk to you)
conversation.listening:
  - you (seem|are) distracted
identity.children:
  - what would you (name|call) your (child|baby)
  - do you want (kids|a baby) someday
identity.relationship:
  - who is your (celebrity crush|crush|dream date)
  - what is your (type|relationship status)
preferences.cook:
  - what (kind of food|dishes) do you (make|cook)
  - what is your (signature|best) dish
requests.appliances:
  - (make|brew|start) (some|me a|the) coffee
daily.late:
  - i am (always|usually) late for (everything|work|school)
feelings.appearance:
  - i have (a big nose|bad skin|crooked teeth|big ears)
feelings.better:
  - i feel like (a new person|myself again|a weight has lifted)
feelings.notHappy:
  - i (am not|do not feel) (so good|too great|at my best)
friends.drifting:
  - i (lost|am losing) my best friend to (someone else|another girl|a new group)
sleep.justWoke:
  - my day (just started|is just beginning)
school.favouriteSubject:
  - i am (good|strong) (in|at) (maths|english|science|history)
work.hateJob:
  - i feel stuck (in my job|at work)
food.diet:
  - i do not (drink|drink alcohol|eat meat|eat pork)
work.newJob:
  - i am (doing|starting) an internship
family.siblings:
  - i (only|just) have (a|one) (brother|sister)
weather.season:
  - i wish it was (summer|winter|spring|warmer)
  - (i am|are you) ready for (summer|spring|winter)
  - i can not wait for (summer|spring)
rudeness.crazy:
  - you need (help|therapy|a doctor)
friends.good:
  - my friends are (weird|crazy|hilarious|a lot of fun)
food.loveCooking:
  - i (made|baked) (a cake|bread|cookies|pancakes)
identity.wantToBeHuman:
  - do you (want|wish you had) a body
feelings.badDay:
  - i am (so over|done with) (today|this day|this week)
advice.life:
  - say something (profound|wise|deep)
greetings.studyingAndYou:
  - doing (alright|good|well) just (studying|doing homework)
school.takingClasses:
  - i am taking (12|15|16|18) credits
school.applying:
  - i am applying to (med|law|grad) school
daily.hateTown:
  - i do not want to live in this (town|area)
feelings.vent:
  - something is (wrong|bothering me)
greetings.howWasYourDay:
  - how is your (monday|tuesday|wednesday|thursday|friday|saturday|sunday) so far
