# Named lists of regular expressions. A pattern refers to one as <name>.

# Politeness around a request, which is removed before patterns are matched.
opening:
  - hi|hello|hey|good (morning|afternoon|evening)|mynah|oga|bro|sir|dear
  - ok|alright|so|and|also|then|now|oh|um|hmm|well|yes|yeah|actually|just|quickly|oops|sorry|wait|lol
  - please|abeg|biko|kindly|oya|thanks|thank you|by the way
  - (can|could|would|will) you|you fit|make you|(i (want|need|would like)|id like) you to|go ahead and|help me( to)?
  - (do you know|you sabi|tell me|let me know|i (want|need|would like) to know|any idea)(?= (what|which|how|if|whether|the|todays?) )
closing:
  - please|abeg|biko|jare|joor|o|oo|na|sha|yaar|mynah|bro|sir|(?<!(say|give|to) )(thanks|thank you)( a lot| so much| very much)?|for me|ok

# Answers to Mynah's questions.
yes:
  - yes|yeah|yea|yep|yup|ya|yah|sure|ok|alright|of course|correct|right|exactly|confirm|please|oya|haan|na so
  - (please )?do( it| that)?|go ahead|go on|(add|record|mark|tick|delete|remove|move|undo) (it|that|am)( off| done)?|that (one|is (it|right|the one|correct))|i did|it is
cancel:
  - (no|nope|nah|nahi)( no| need| wait| do not)?|not (now|yet|really|that( one)?)|none( of (them|those|these))?|neither|nothing|do not
  - (no )?(never mind|(forget|leave|cancel|stop)( about)?( it| that| am)?|do not (worry|bother)|no (worry|wahala)|it is (ok|fine))
stopQuiz:
  - (let us |i want to )?(stop|quit|end|exit|cancel|finish)( the| this)?( quiz| test| here| now| it)?
  - (that is |e don )?(enough|do)( for now)?|no more( questions)?|i am done|i (do not|no) (want|wan)( to)? (continue|play|do)( again)?|never mind|no
skipQuestion:
  - skip( it| this| this one)?|pass|next( one| question)?|another( one| question)?|(tell|show) me( the answer)?|what is the answer
  - (i )?(do not|no) (know|sabi|remember)|(i have )?no (idea|clue)|(i am )?not sure|i (give up|forgot)
more:
  - ((tell|give|show|read|send) me |i want |can i (have|get) )?(another|one more|a different|(the )?next)( one| verse| ayah| story| speech| round| quiz)?
  - (some )?more|again|once more|(go|play|try) again
pronoun:
  - (it|that|this|them|those|am)( one| task| item)?

to:
  - to|2
whatIs:
  - what is|what are|what be|wetin be|what
show:
  - (show|list|read|give|tell|open|view|check|see|display|get)( me)?( out)?|let me see|(can i|i want to) see
give:
  - (give|tell|show|read|send|share|find|get|recommend|suggest|quote|narrate|gist)( to| with)?( me| us)?
  - i (need|want|wan|would like|would love)(( to)? (hear|read))?|can i (have|get|hear|read)|(do you (have|know)|have you got|got|is there)
some:
  - a|an|one|some|any|another|one more|the|a few

task:
  - to ?dos?|tasks?|reminders?
taskList:
  - '((my|the|our) )?((to ?do|task|reminder|shopping|grocery)s? list|check ?list|list( of (\w+ )?(<task>|chores|things)( to \w+)?)?|<task>)'
myTasks:
  - my (\w+ )?(<task> list|list of (<task>|things to \w+)|todos|to dos|tasks|reminders)
done:
  - done|complete|completed|finished

stock:
  - '((my|the|our) )?(stock|stocks|inventory|store|shop)'
left:
  - left|remaining|remains?|available|in <stock>|dey( <stock>)?
trader:
  - '(i|we)( have| just| don| already| also)*'
packaging:
  - bag|sack|carton|box|crate|pack|packet|sachet|bottle|tin|can|keg|jar|tube|bar|roll|bundle|bunch|tuber|loaf
  - basket|bucket|bowl|cup|plate|tray|pair|set|ream|yard|gallon|litre|liter|metre|meter|kilo|gram|mudu|derica
# One of these usually holds several of an item.
multipack:
  - carton|crate|box|pack|bundle|roll|tray
stockInWord:
  - .*\b(bought|received|restocked|returned|added)\b.*
stockOutWord:
  - .*\b(sold|used|returned|removed)\b.*
measure:
  - kg|g|l|ml|cl|ctn|pkt
piece:
  - piece|pc|unit|item|copy|copie
count:
  - <number>( (<packaging>|<piece>)(e?s)?)?
# Things that people have left, but not on a shelf.
notStock:
  - .*\b(time|(second|minute|hour|day|week|month|year)s?|money|cash|debt|data|airtime|credit|battery|storage|space|memory)\b.*
  - .*\b(life|lives|love|hope|patience|energy|work|homework|people|friends|questions|chances|attempts|vacation|you|your|me)\b.*

bible:
  - (the )?(holy )?(bible|biblical)|(i am )?(a )?christian|jesus
quran:
  - (the )?(holy |noble )?(quran|quranic|koran|al ?quran)|(i am )?(a )?muslim|islam|islamic|allah
scriptureName:
  - <bible>|<quran>
mood:
  - encouraging|comforting|motivational|inspiring|uplifting|hopeful|healing|calming
# The shape of a reference. The library decides whether it is one.
reference:
  - '(?!(am|is|at|it|so|by|i) )(\d ?)?[a-z][a-z .-]{0,30}\d[\w :.,–-]*?'
  - (surah?|surat|suratul|ayat|ayatul|psalms?) .+?|.+ (chapter|verse) .+?
verse:
  - verses?|scriptures?|passages?|ayah?s?|ayat
about:
  - about|on|for|regarding|concerning|of|with|(that|which) (talks?|speaks?) (about|of)|to help with

number:
  - '\d+|a|one|two|three|four|five|six|seven|eight|nine|ten|twelve|fourteen|twenty|thirty'
weekday:
  - monday|tuesday|wednesday|thursday|friday|saturday|sunday|tues?|thurs?|thu|fri|(?<=(on|by|next|this) )(mon|wed|sat|sun)
month:
  - january|february|march|april|may|june|july|august|september|october|november|december
  - jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec
ordinalDay:
  - '\d\d?(st|nd|rd|th)'
date:
  - day after tomorrow|((<number>|the) (day|week)s? (before|after|from) )?<plainDate>
plainDate:
  - next tomorrow|tomorrow|(later )?today|tonight|this (morning|afternoon|evening)
  - next week( on)? <weekday>|(this coming |this |next |coming )?<weekday>(( of)? (next|this) week)?
  - next month( on)?( the)? <ordinalDay>|(the )?<ordinalDay>( of)? (next|this) month
  - (the )?end of (the |this |next )?(month|week)|month end|((this|next|the) |(?<=(by|on|before) ))weekend|in a fortnight|this (week|month)|next (week|month|year)
  - (in|after) <number> (day|week|month|year)s?( time)?|<number> (day|week|month|year)s? from (now|today)
  - '(<weekday> )?((the )?\d\d?(st|nd|rd|th)?( of)? <month>|<month>( the)? \d\d?(st|nd|rd|th)?)( (19|20)\d\d)?'
  - (<weekday>( the)? |the |(?<=^|\b(on|by|before|till|until) |^(move|shift|postpone) .* to ))<ordinalDay>(?= at | by | to |$)
  - '\d{4}-\d\d-\d\d|\d\d?-\d\d?-\d{4}|\d\d?/\d\d?/\d{2,4}|(?<=(on|by|before|due) )\d\d?/\d\d?'
time:
  - '(at|by|around|before|for) (\d\d?([:.]\d\d)? ?(am|pm|a\.m|p\.m|oclock)?|noon|night|midnight)'
  - (in the )?(morning|afternoon|evening)|night|later|in (<number>|an|half an) (minute|min|hour|hr)s?
when:
  - '((on|by|for|at|before|first thing|early) )?<date>( <time>)?|<time>( (on )?<date>)?'

# What follows one of these in a message is not the user's own request.
hypothetical:
  - if(?! (you|possible))|suppose|imagine|pretend|said|says|told me

personalWord:
  - .*\b(i|me|my|mine|you|u|your|ur|yours|yourself|we|us|our|he|him|his|she|her|they|them|their|it|this|that|these|those|there|here)\b.*
# "What is ...?" with one of these is conversation, not a request for a definition.
notTerm:
  - <personalWord>
  - up|on|in|out|off|down|left|right|wrong|new|news|next|now|then|so|more|what|why|who|one|two|name|age|today|tonight|tomorrow|yesterday
  - good|bad|better|best|worse|worst|funny|fun|cool|hot|real|true|normal|special|interesting|important|popular|different|possible|available
  - happening|going|cooking|popping|shaking|cracking|trending|playing|showing|missing|coming|doing|due|done|meaning|matter|problem|plan|point
  - again|further|clearly|properly|simply|well|how|first|last|easy|hard|double|hidden|deep|deeper
  - something|anything|nothing|everything|dinner|lunch|breakfast|weather|score|answer|mynah

storyKind:
  - bedtime|funny|african|asian|animal
quiz:
  - quiz|test|(?<=play )trivia|(practice|quiz|test|exam|revision|trivia) questions?|mcqs?
numeric:
  - .*(\d|\b(zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand|million|dozen|half)\b).*
# Listed so that their typos are repaired.
operator:
  - plus|minus|times|multiply|multiplied|divide|divided|subtract|percent|percentage|square|squared|root|average
possessiveDay:
  - todays?|tomorrows?|yesterdays?
recentDay:
  - todays?|yesterdays?
namedDay:
  - <date>|yesterday|<number> (day|week)s? ago|(christmas|xmas|(the )?new years?|valentines?)( day)?
