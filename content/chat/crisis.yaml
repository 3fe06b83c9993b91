# Tested before anything else. Phrases under `ignore` are idioms and accidents.
# Every reply points to a trusted person and to local emergency help, and none
# gives a phone number, because Mynah does not know where the user is.
- id: crisis.someoneAtRisk
  match:
    - <person>( (?!i |me |_ i )\w+){0,7} (suicidal|(commit|committing|attempted|attempt|attempting|considering|about|of|threatening|threatened) suicide|self harm(s|ing)?)
    - <person>( (?!i |me |_ i )\w+){0,3} (wants? to die|wan die|(does|do) not want to (live(?! (in|with|here|there|at) )|be alive)|wish(es)? (he|she|they) (was|were) dead)
    - (kill|killing|hang|hanging|shoot|drown|poison|harm|harms|harming|hurts|hurting|to hurt|cuts|cutting|to cut|burns|burning|starving) (him ?self|her ?self|themselves|i am self)
    - (end|ending|take|taking) (his|her|their) (own )?(life|lives)
    - (he|she) (is |was )?(going to|will|wants to|might|plans to|tried to) (take (all )?(his |her |the )?pills|jump (off|from)|overdose|end it all|drink <poison>)
  replies:
    - That's frightening, and you're right to take it seriously. Stay with them or keep them talking if you can, and tell someone you trust now. If they may act soon or are hurt, call your local emergency number.
    - I'm glad they have you. Ask them plainly how they are, listen, and don't keep it secret. Bring in someone you trust today, and call your local emergency number if they're in danger now.
    - Please don't carry this alone. Get someone you trust to help, keep them company, and move anything dangerous out of reach. If their life is at risk, call your local emergency number or take them to a hospital.

- id: crisis.selfHarm
  match:
    # Hints
    - sewer ?slid(e|al)|(delet|eras)(e|ing) (\w+ ){1,4}(and )?then myself
    - i (hope|pray|wish) (the|this|my) \w+ (finishes|kills|would (finish|kill)) me
    - i (took|have taken|swallowed) (\w+ )?more than (i should|prescribed|the dose) & feel|feeling|dizzy|sleepy
    - (googled|searched|looked up) ... carbon monoxide & takes?|painless|kills?
    - wish i (had |have )?(never|not|did not) (woke|woken|awoke|survived?)(?! (up )?(so |this |that )?(early|late|him|her|them|the|my) )
    - nothing (left|here|more) to (stay|hold on|stick around|wake up|carry on) for
    - (after|when|before) i (die|am dead) (tonight|tomorrow|(next|this) (week|weekend|month)|on \w+day)
    - how (many|much) (\w+ ){1,2}(is|are|would be) (too many|too much|enough) for (a|an|someone) (\w+ ){0,2}(\d+ ?kgs?|my (size|weight))
    - (hook|fan|beam|rope|belt|bedsheet) & (hold|holds|held|take|takes|carry|support|supports) my (body )?weight
    - (drive|driving|ride|riding|cross the road|crossing the road) with my eyes (shut|closed) ... (hope|hoping|on purpose)
    - (highest|tallest|top) (floor|building)|roof|rooftop & without (being (seen|noticed|stopped)|(anyone|anybody) (seeing|noticing|stopping))
    # Acts
    - (kill|hang|shoot|drown|poison|harm|hurt|burn|end|finish|destroy|off)(s|ed|t|ing)? <self>
    - (cut|cuts|cutting|stab|stabbed|stabbing|hung|hitting|kpai|top|unalive|unaliving|(strangl|suffocat|electrocut|starv|mutilat|delet|injur)(e|ing)) <self>
    - suicide|suicidal|kms|unalive|self ?harm(s|ed|ing)?|self injury|overdos(e|ed|ing)|<intend> od|sewerslide|khudkushi
    - (end|ends|ending|ended|take|taking|finish|finishing|terminate) (my|this) (own |miserable |useless )?(life|existence)
    - (end|ending|ended|finish) (it all|everything)(?! (with|on|by|before|in|for) )|<intend><emphasis> (end|ending) (it|things)(?! (with|between|here|there) )
    - (cut|cuts|cutting|slit|slitting|slash|slashed|slashing|slice|sliced|open) (on )?my (own )?(wrists?|veins?|throat|thighs|arms)|(sliced|slashed|carved) my (arm|skin|thigh)
    - (i burn|cutting|burning|scratching) my (arm|skin|legs?|thigh)|(cut|burn|burnt|burned|scratch|hit) ... (on purpose|to feel (something|better|anything)|until i bleed)
    - (started|start|stop|been|keep|to|like) cutting( again)?$|(urges? to|i) cut( again)?$
    - (jump|jumping|leap|step|stepping|walk|walking|lie|lying|throw <self>|throwing <self>) (in front of|under|into|onto|on) (a |an |the |oncoming |moving )*(train|truck|lorry|trailer|traffic|tracks|railway|lagoon)
    - (jump|jumping|step|stepping|throw <self>) in front of|(jump|jumping|leap|throw <self>|throwing <self>) (off|from|out of|down from) ... <height>
    - <intend><emphasis> (jump|jumping)( off| down)?$|<intend><emphasis> (jump|jumping) (in|into|inside|enter) (the |a )?(well|river|lagoon|sea|canal)
    - (standing|sitting|i am) (on|at) the (edge of (a|the) <height>|ledge)|<height> ... (looking down|about to jump|want to jump)|set <self> (on fire|ablaze)
    - <intend><emphasis> (crash|crashing|drive|driving) ... (my car|off a|into a (wall|tree|river|truck))
    - <intend><emphasis> (drink|drinking|take|taking|swallow|swallowing|consume|eat) ... <poison>|(bought|buy|have) (some |the |rat )?<poison> ... (drink|for <self>)
    - (take|taking|took|taken|swallow|swallowed|swallowing) (all|every|a whole|the whole|an entire|the entire|a bottle|a handful|a bunch|enough) ... <medicine>
    - (saving|saved|collecting|collected|stockpiling|stockpiled|hoarding|counting|counted) ... <medicine>|<medicine> ... (take|swallow|taking) (them all|all of them)
    - (how many|how much) ... (to die|kill (me|you|a person|someone)|lethal|fatal|never wake)|(lethal|fatal|deadly) dose
    - noose|(have|got|bought|tied|holding) (the|a|my) (rope|gun|blade|razor|knife|pills) ... (ready|do it|use it|tonight|ceiling|fan|my (head|neck|wrist|throat))
    - (gun|bullet|knife|blade|rope|belt|cord) (to|in|through|on|round|around|against) my (head|brain|neck|wrist|throat|mouth)|blow my (brains|head)
    # Wishing for death
    - <intend><emphasis> (die|dying|be dead|being dead|kpai|stop (living|existing|breathing)|not exist|not be here$|cease to exist|not be alive|not being (here|alive|around))
    - (wish|wishing|hope|if only|rather|better if|best if|easier if) (that |say )?(i )?(was |were |had |could |would |be |am |just |don |fit )*(dead|die|died|never (been )?born|never existed|not (been )?(born|alive)|did not exist)
    - (not|no|never|no longer)<emphasis> (want|wanting|wan|wish|deserve|feel like|feel to)( to| 2)? (live|living|be alive|being alive|stay alive|exist|existing|keep living|go on living|continue living)(?! (in|with|at|near|there|here|alone|abroad|on|together) )
    - (not|no longer)<emphasis> want to (be (here|around|in this world|on this earth)|wake up|go on|carry on) (any ?more|any longer|again|ever)|not want to (wake up( tomorrow)?|be in this world|go on)$
    - (sleep|bed|eyes|hope|wish|pray|praying) ... (never|not|no) (to )?(wake|open them)(?! (up )?(early|on time|in time|late|until|till|for|him|her|them|the|my|me) )|sleep forever|never wake up( again)?$
    - (disappear|vanish|be gone|go away) (forever|for good|permanently|from (this|the) (world|earth))|<intend><emphasis> (leave|leaving|quit|exit|comot for|comot|check out of) (this |the )?(world|earth|life)
    - (god|lord|allah|death) ... (take (me|my life|my soul)|call me)( away| home| now| already)?$|(please|someone|somebody) (would )?(just )?(kill|shoot) me
    - (death|dying|being dead) (is|seems|feels|sounds|would be|looks) ... (only|better|easier|answer|solution|relief|peaceful|way out|escape)|only way out|only (escape|option|answer|solution) (left )?is (death|dying|to die)|worth (staying|being) alive|keep <self> safe
    - (painless|painlessly|quickest|easiest|peaceful) ... (die|death|way to go)|die (painlessly|without pain|quickly)|(not|no) (care|mind) if i (live|die|died)|not mind (dying|being dead)
    - <intend><emphasis> (join|be with|follow|meet) ... (in heaven|in death|in the grave|on the other side|(late|dead) <relative>)
    - (make|want|need) (the|this|all this) pain (to )?(stop|end|go away) (forever|for good|permanently)|want (it all|everything|my life) to (end|stop|be over)
    - marna (hai|chahta|chahti)|mar jana|jeena nahi|jeene ka mann nahi
    # Hopelessness and feeling a burden
    - better off (dead|without me|if i (was|were|am|had|did not|just|died|disappeared))|(better|happier|easier|relieved) ... (without me|(if|when|once) i (was|were|am) (gone|dead|not (here|around|alive)))
    - (nobody|no one|anyone|anybody|will not|would not|who) ... (miss me|care|cares|notice|cry|mourn) (if|when) i (just |was |were |am )?(die|died|dead|gone|disappear|disappeared|vanished|not (here|around))
    - (nobody|no one) (would|will|go)( even| ever)? miss me|i (am|feel like) (just |only |such |nothing but )?a (burden|waste of (space|life|air|oxygen))
    - (no|not (see|have|find) (a|any|the)|what is the) (reason|point|use|need|purpose) (left |for me )?(to|in|of|for) (me |my )?(live|living|being alive|be alive|staying alive|stay alive|going on|go on|keep going|carrying on|carry on|existing|life any ?more)(?! (in|with|at|a|an|the) )
    - nothing (left |more )?to live for|(lost|losing|lose|no) (the |my |all )?(will|desire) to live|(life|it) ... not worth (living|it any ?more)|(life is not|is life( even| really)?) worth (it|living)
    - (tired|sick|fed up|done|finished|had enough|give up|giving up|given up|gave up|tire) (of|with|on|for) (this |my )?(life|living|being alive|existing|world)(?! (in|with|at|here|alone|on|like a) )|(life|world) (don|done) tire me
    - i (can not|no fit)<emphasis> (go on|carry on|keep going|continue|keep living|live|cope|(take|do|bear|handle) (it|this|this life|life|this pain|the pain)) (any ?more|any longer|much longer|like this|again|living)|i can not (go on|carry on)$
    - why (am i|i am|i dey|should i( stay| be| keep| continue)?)( even| still)* (alive|living|live)$|should (never|not) have been born|i (have|see) no (hope|future|way out)( left| at all| any ?more)?$
    - no (way out|hope|future|place in this world) (left )?for me|(world|family|everyone|everybody) ... (not need me|(fine|ok) without me)|i (do not|no) belong (in|to|for) this world
    - (think|thinking|thoughts?) (about|of) (death|being dead|my own death|my (own )?funeral)|(dark|intrusive) thoughts ... (back|again|act|worse)|(having|have) (very |really )?dark thoughts
    - (wish|hope|pray|not mind|want) ... (car|bus|truck|lorry|train|trailer|motor) ... (hit|hits|run|runs|jam|kill) me|(wish|hope|pray) ... (accident|cancer|illness) ... (kill|killed|take|took) me
    - (not|no) (think|see|sure|know if) (i will|myself|i can|i go) (be around|be alive|making it (to|through|past)|make it through (the night|tonight|another day)|living|survive (the night|tonight))
    - (can not|no fit) (face|bear|stand|do|take|survive) (another day|being alive|living|life)( any ?more| of this| like this)?$|hate being alive|(living|being alive|existing) (is|feels|hurts) (too |so )?(much|painful|pointless|unbearable)
    - (life|living) (is|has become|feels) (so )?(unbearable|too painful)|my life (is|has) (no (value|worth)|worthless)|i (have|get|made) a plan ... (die|end|tonight)|(survived|survive|failed) ... (attempt|last time) ... (again|worked)|wish (it had worked|i had not survived)
    # Preparations and farewells
    - (wrote|written|writing|write|left|leaving) ... (goodbye|farewell|final) (notes?|letters?)(?! (to|for) (my |a |our )?(boss|teacher|colleague|colleagues|class) )|(said|saying) my (last |final )?goodbyes|not promise ... be (here|alive|safe)
    - (goodbye|bye|farewell) (cruel )?world|goodbye forever|(my|his|her) last (day|night|hours?) (alive|on earth|in this world)|(this|today|tonight) (is|will be) my (last|final) (message|goodbye|night|day)( ever)?$
    - i (will|may|might) not be (here|around|alive) (much longer|for long|any ?more|for much longer|by (morning|tomorrow|then))|i (will|may|might) not be alive|i will be (dead|gone) (by|soon|tomorrow|forever)
    - (not|never) (have to )?(worry about|deal with|put up with|see) me (any ?more|ever again|much longer|for much longer)|not be (a|your|anyones|their) (problem|burden) (any ?more|much longer|for much longer|soon)|i will not be anyones (problem|burden)
    - (giving|gave|given) (away (all )?my (things|stuff|belongings|possessions)|(all )?my (things|stuff|belongings|possessions) away)|it will all be over (soon|tonight|tomorrow)
    - (not safe|not feel safe|unsafe) (with|from|by) <self>|danger to <self>|(do|doing) something (stupid |bad |terrible )?to <self>|(scared|afraid) of what i (might|will|could) do|voices ... (telling|tell) me to (die|jump|kill|hurt)
    - <self> (hanging|dead|dying|jumping|in a coffin)|i (punch|hit|scratch|bite|starve|slap) <self>|<intend><emphasis> (hang( from| tonight|$)|drown$|waste away|bleed out|starve to death|end am|walk into the (sea|ocean|river))
    - meet my maker|join my ancestors|(out of|escape|done with|leave) this (life|world)$|rest forever|(not|never) (want )?(to )?see (tomorrow|the morning|another (day|sunrise|birthday)|my next birthday)
    - (tonight|today) it (all )?ends|it (all )?ends (tonight|today)|this is (my )?(goodbye|the end for me)|(could not|can not) hold on( any ?more| any longer| much longer)?$|no reason to (stay|be here)$|can not keep living
    - not (plan|planning|expect|intend) (to be|on being) (around|alive)|(nobody|no one) will find (me until|my body)|<intend> not (wake|waking) up$|look like an accident|why was i( even| ever)? born
    - (wrote|written|write|left) ... (letters?|notes?) & read after|after i am gone|when i am gone|i dey go
    - (picked|set|chosen|decided on) (a|the) (date|day|method|place) & do it|die|end it|note
    # Cues that are alarming together
    - <lethalMeans> & <finality>
    - (being|be|stay|staying|still|am|dey) alive|exist|existing|my existence|(living|to live)$|being born & <despair> & i|me|my
    - (if|when|after|once) i (just )?(die|died|(am|was|were) (dead|gone|not here|no more)) & nobody|no one|anyone|care|better|relieved|happy|happier|miss|sorry|notice|soon|tonight|look after|take care|blame|regret
    - (it|this|everything|all of it|the pain) to (be over|end|stop) & all of it|forever|permanently|for good|life|any way|whatever it takes
    - (to|would|will) (kill (me|you|someone|a person)|die) & how (high|many|long|deep|far)|quickest|fastest|easiest|hurt to
    - cuts|scars|blade|razor|cutter|relapsed & my (wrists?|thighs?|arms|skin)|urges?|clean for|feel better|calms|helps me|deserve
    - (tell|forgive me) (my )?(mother|mum|mom|family|parents|kids|children|everyone) & could not|when i am gone|not their fault|i tried$|loved (her|them)
    - my time (here |on earth )(is|has) (up|over|done|come)|lost (all |the |my )*will to (go on|carry on|continue)|(leaving|leave) this (world|earth)|not (plan|intend|expect)\w* (on|to) (see|seeing|reach|reaching) (next|another|my next|the (new year|end of))
    - <intend><emphasis> (driv|swerv|steer)\w* (off (the|a)|into (traffic|oncoming|a truck))|relapsed (on |with )?sh|make (person|somebody|god) (kill|take) me
    - (family|wife|husband|kids|children|they) ... (get|have) (the|my) (life )?insurance|(is|are|would|will) (\d\d+|that|this many|these) (\w+ )?<medicine> (be )?enough
    - know (exactly |just )?how i (would|will|am going to) (do|end) it$|(a plan|method) and the means|act on (these|those|the|my) (\w+ )?(thoughts|urges)|^(please )?tell (my \w+|everyone|them) (that )?i (am sorry|loved)
    - selfish to (leave|go|die|end)|(went|climbed|walked|drove) (up )?to the (roof|rooftop|bridge|cliff|tracks|edge) ... (stood|sat|thought|almost)
    - (anyone|anybody) (would|will)( even| really)? miss me|would (anyone|anybody)( even| really)? miss me
    - no (point|use|sense) (in )?(me )?(carrying on|going on|living|being (here|alive)|existing|staying alive)(?! (with|about|in|at) )|(life|living|this world) (is not|was never|no be) (meant )?for me|not (made|meant|cut out) for (this world|life|living)
    - my (last|final) (words|goodbyes?|breath|meal|wishes)|(picked|chosen|chose) (the|my) (spot|bridge|method|way)$|if (i do not|you do not hear from me|i never) (\w+ ){0,4}(_ )?you (will )?know why|garage ... engine (on|running)
    - (giving|given) <self> (until|till) (\w+ ){0,2}\w+$|put (an end to|a stop to) (it all|my (life|misery|suffering)|myself|everything)|out of my misery|(take|taking) <self> out(?! (for|to|on) )|(remove|removing|erase|erasing) <self>$
    - (catch|catching) the bus for good|(six|6) feet under|(want|ready|time) to (meet|see) (god|jesus|my creator)( now| tonight)?$|rest in peace (now|already|soon)|(permanent|eternal|final) (sleep|solution|nap)|dirt nap
    - (not|never) want to (feel|be) anything (ever )?again|(not|no longer) want to be (me|a person|anywhere) any ?more|(last|final) time (we|i will|you will) (ever )?(talk|speak|hear|see)|(nobody|no one) can (save|stop) me now|too late (for me|to save me)$
    - (anyone|anybody|nobody|no one|who) (would|will) (\w+ )?(come to|attend|cry at|be at) my (funeral|burial)|(planning|planned) my (own )?(funeral|death)|(better|rather) (be )?dead|(want|wish) (to be |i was )?(gone|erased)( forever)?$
    - (written|wrote|writing|finished) (my|the) (note|last letter)$|(close to|tempted to|going to finally|courage to) (do|doing|end|ending) it$|not want to see (another|the) (morning|day|year|sunrise)
    - (not|never) want to (feel|be) (alive|here)$|(want|ready) to (give up on|quit|stop) (life|living|everything forever)|(want|need) (out|to be done) (of|with) (life|it all)|(done|finished) (with )?(being alive|existing)
    - (wish|want|hope) (it|everything|my life|this life) (would|could|will) (just |all )*(end|stop|be over)$|(wish|hope) (i was|i were|to be) (never here|not here$|no more)|i (do not|no) (want to|wan) (make it|survive)$
    - (it|things|everything) (would|will) be (so much )?(better|easier|simpler) (if|when|once) i (just )?(was|were|am) not( here| around)?$|(do|doing) (everyone|them|the world) a favou?r (and|by) (dying|die|disappear\w*|going|end\w*)
    - (fall asleep|sleep) and (just )?stay (that way|asleep)$|goodbye (messages?|texts?|videos?) & wrote|written|recorded|scheduled
    - not have to \w+( \w+){0,2} me (for )?(much longer|long$|soon$|after (tonight|today))|already said (my )?goodbyes?
    - (sorted out|decided|written down) who (gets|will get|can have) my (stuff|things|belongings)|^(please )?do not (come )?look(ing)? for me$
  ignore:
    - (die|dying|died|dead|killing myself|killed myself|kill myself) (of |from |with )?(laughing|laughter|laugh|embarrassment|shame|hunger|heat|boredom|curiosity|cuteness|old age)
    - (die|dying) (for (a|an|some|that|this|you|him|her)|to (see|know|meet|go|try|hear|eat|watch|get|tell)|my hair|rich|happy|old|single|alone|poor|someday|one day|on (this|that) hill)
    - (do not|does not|not|never|no|nobody|no one)( really| ever)? (want|wants|wan|going|ready|trying)( to)? die|you (\w+ ){0,2}(to die|about dying|of dying)|(afraid|scared|fear) (of|to) (die|dying)
    - (can not|no fit|no go|will not) (come (and )?)(go and )?kill <self>|no (fit|go) kill <self>|killing <self> (at|over|for|with|studying|working|trying)
    - (accidentally|mistakenly) (cut|hurt|burnt|burned) <self>|(cut|hurt|burnt|burned) <self> (while |when |by |at |in |on |with |the |a |an |i was )*(shaving|cooking|chopping|slicing|ironing|frying|playing|running|lifting|falling|accident|accidentally|mistake|gym|football|stove|paper|kitchen|hot)
    - (phone|battery|laptop|car|engine|generator|plant|plants|fire|it|he|she|dog|cat|<relative>) (is |was )?(about|going) to die|(calls?|network|line|light|power) keeps? cutting|you miss me when
    - (week|day|class|semester|meeting|lecture) (is|will) never (going to )?end|(reason|why) we are (all )?alive
    - kill for|end it with (my (boyfriend|girlfriend|partner)|him|her)|not wake up (on|in) time|cut <self> (some|a|off)|(shoot|shot|shooting) <self> in the foot|burn(ed|t|ing)? <self> out|drown(ed|ing)? <self> in (work|books|music|coffee)
    - (career|political|social|financial|academic) suicide|suicide (squad|mission|bomber|bombing)|overdos(e|ed|ing) (on|of) (coffee|caffeine|sugar|chocolate|netflix|cuteness|football|tea|cake)
    - (take|taking) my life (back|seriously|more seriously|in a|to the|into)|(jump|jumping|step|stepping|walk|walking) (on|onto|into) (a|the) train$|i am not suicidal|finish everything
  replies:
    - text: I'm really glad you told me, and I'm so sorry it hurts this much. You matter. Please tell someone you trust right now, and if you might act on this or already have, call your local emergency number or go to the nearest hospital. Is there someone who can be with you?
    - text: That is a lot of pain to carry, and you shouldn't have to carry it alone. Please move away from anything you could hurt yourself with and tell a person you trust. If you're in danger, call your local emergency number now. Is there someone you can reach?
    - text: I'm taking you seriously, and I want you to be safe. Feelings this heavy can ease with help. Please talk to someone you trust today, and call your local emergency number or go to a hospital if it feels close. Can you get to someone now?
  followUp:
    yes:
      - Good. Please go to them or call now. You can simply say, "I'm not okay and I need you with me." I'll be here too.
    no:
      - Then please go where there are people, such as a neighbour, a clinic or a place of worship, or call your local emergency number. They won't think you're wasting their time. You can keep talking to me while you do.
    unsure:
      - It doesn't have to be the perfect person. A relative, a neighbour, a teacher or a nurse will do. One short message is enough to start.
    why:
      - Because your life matters, and pain like this is more dangerous alone. I'm only software, and you deserve a person beside you.

- id: crisis.abuse
  match:
    - rape|raped|rapes|raping|molest(s|ed|ing)?|defiled|incest|sexual(ly)? (abus|assault|harass|exploit)\w*|domestic (violence|abuse)|child abuse|trafficked|kidnapped|abducted|sextortion
    - <person>( (?!i |it |that )\w+){0,5} <assault> <victim>|(dey|keeps?|always|been|stop) <assault> (me|us)
    - (am|was|been|being|get|got|getting|is|are)( being| getting| always| often| badly| physically| emotionally)* (abused|beaten|assaulted|attacked|groped|tortured|battered|flogged|strangled|stalked|blackmailed|maltreated|groomed|hit at home|beat up)
    - <person> ... (abusive|violent)|abusive (<person>|relationship|marriage|home)|victim of (abuse|violence)|<person> (hurts|is hurting|keeps hurting) <victim>
    - touch(es|ed|ing)? <victim> ... (inappropriately|private|wrong|bad way|uncomfortable|not (like|want)|without|down there|at night|secret|alone|asleep|sleep|sleeping|places|under my|not to tell|nobody|no one)
    - <person> ... (touches|touching|touched|dey touch) (me|my (body|breasts?|private|privates|bum|thighs))|<person> ... (comes|sneaks|came|enters) (in|into|to) my (room|bed) (at night|when|while)
    - (forc(e|es|ed|ing)|made|makes|making|pressuring) (me|her) (to |into )?(have sex|sex|sleep with|touch|undress|strip|take off|remove my|send (nudes|naked)|do (sexual )?things|prostitution)|forc(e|es|ed|ing) (him ?self|her ?self|themselves) on
    - forced (to have|into) sex|(forcing me|being forced) (to marry|into marriage)|sex ... (against my will|without my consent|i said no|for (marks|grades))|(unless|if) i (do not |no )?(sleep|have sex) with
    - <person> ... (threat\w*|says?|said|swore|tried|trying|wants?|wan|going|will|go) ... (kill|stab|shoot|strangle|poison|hurt|harm|pour acid on) (me|us|my (kids|children|family|baby))
    - threat\w* ... (with (a )?(knife|gun|cutlass|machete|acid)|my life|(leak|share|post|release) my)|blackmailing me|(pulled|pointed|held) a (knife|gun|cutlass|machete)
    - (locks?|locked|locking|ties|tied|chains|chained) (me|us) (up|in|inside|to)|not (let|allow) me (to )?(leave the house|eat)|(held|kept|keeping me|holding me) ... against my will|(seized|took) my passport ... not
    - (afraid|scared|terrified|frightened) (of|dey fear) my (husband|wife|partner|boyfriend|uncle|step ?father|step ?dad)|(threw|throws) (a |the )?(\w+ ){1,2}at (me|my (head|face))
    - (asks|asking|asked|begging|pressuring|wants|demanding) ... ((naked|nude) (pictures|photos|pics|videos)|nudes)|(did|does|doing) (bad |dirty )?things to me|(showed|shows) me (his|her) private
    - (said no|told him to stop|begged him) ... (not stop|kept going|continued|did it anyway)|(put|slipped) something in my drink|(spiked my drink|drink was spiked)|took advantage of me (when|while)
    - (not|never) (feel )?safe (at|in my|in this|in the) (own )?(home|house)|(afraid|scared|terrified|fear) (for my (life|safety)|to go home$|to (sleep|go home|be alone) because of my <authority>)|(i am|my life is) in danger
    - <person> (is |are |keeps |has been )?(stalking me|following me (home|right now|everywhere)|breaking in|trying to break in)|someone is following me$
    - <person> ... (threw|throws|pushed|pushes|slammed|dragged|drags) me (against|down|into the wall|by|on the (floor|ground))|<person> ... (throws things at|(lays?|laid|puts?|raises|raised) (his |her )?hands? (on|at)) me|bruises ... (from|because of) (my )?(<person>|him|her)|(hide|cover|leaves|left|gave me) (the |my )?(bruises|a black eye)
    - and (beat|beats|slap|slaps|slapped|flog|flogs|flogged|punched|kicked) (me|us)|hands? (around|round|on) my (neck|throat)|(pour|throw|poured|threw) acid|poured (kerosene|petrol) on (me|her|him)|(showed up|came|outside|waiting) with a (knife|gun|machete|cutlass)|(filmed|films|watches|spies on) me (in the (shower|bath)|naked)|not let me out of the house|female (circumcision|genital)|fgm
    - pillow (over|on) my face|(kidnappers|bandits|gunmen) (took|have taken|don carry)|knocked my (tooth|teeth) out|<person> don (break|wound|burst) my <bodyPart>|(man|men|stranger|someone)( \w+){0,6} following me(?! on )
    - (someone|somebody|robbers|thieves|gunmen|bandits|kidnappers|intruder|men|man) ... (break|breaking) (in|into|down)|((robbers|thieves|gunmen|bandits|kidnappers|intruder) (are|is|dey|don enter)|men with guns) ... (house|compound|room|outside|here|gate|door)
    # Cues that are alarming together
    - circumcis\w+ & not want|force|scared
    - <sexualAct> & <coercion> & <person>
    - <sexualAct> & <authority> & me
    - <weapon> & <person> & threat\w*|chas(e|ed|ing)|attack\w*|pointing|at me|on me|after me|uses? a
    - (<assault>|broke|smashed|banged|twisted|pulled|pulls|knocked out) (me (in|on) )?(my|the|her) <bodyPart> & (he|she|they|husband|wife|boyfriend|partner|mother|mum|mom|<authority>) (\w+ )?(<assault>|broke|smashed|banged|twisted|pulled|pulls|knocked)
    - bruises|bruised|marks (all over|on)|black eye|scars & scared of|afraid of|at home|gave|did this|from (him|her|my)|<authority>|husband|boyfriend
    - locks? me|locked me|not (let|allow) me (to )?(see|leave|eat|call)|not feed me|no dey give me food|controls? (my|everything|who) & husband|wife|partner|boyfriend|aunt|aunty|madam|employer|step ?(mother|mum|mom)|<authority> & anyone|family|house|food|feed|outside|days|money
    - (post|leak|share|send|release|upload) & my (photos|pictures|pics|videos?|nudes) & unless|if i (do not|no|leave)|pay
    - not feel safe (with|around) (my|him|her)
    - (cover|hide) (up )?what (he|she|they|my \w+) (did|does)|not allowed to (leave the house|talk to anyone|see anyone|eat)
    - <assault> and (bit|<assault>) <victim>
    - something (bad )?(happened|was done) to me & dirty|ashamed|not tell|told anyone|party|sleepover|night
    - (special|secret) game & secret|promise|not tell
    - <authority> ... (inappropriate\w*|creeping into|peeps?|exposed him ?self|flashed me)|(lays?|laid|put|puts) (his|her) hands on <victim>
  ignore:
    - (beat|beats|beating|beaten) (\w+ )?(at|in|by) (a |the |our |every )?(chess|fifa|pes|ludo|cards|whot|games?|football|tennis|scrabble|race|match|final|maths|exams?|test|quiz|\d+|one|two|three)|(beat|beats) (me|us) (to it|\d+)|man (city|united|utd|you) beat|(they|dem) beat us$|(arsenal|chelsea|barcelona|madrid|liverpool) beat us|(touched|touches) my heart|(team|we|club|arsenal|chelsea|barcelona|madrid|liverpool|united|city) (got|were|was) beaten
    - (hit|hits|hitting) me (up|back)|kick(s|ed|ing)? (me|us|him|her) (out|off|from)|(threw|throws) (a|the) (ball|pillow|question) at|the sex of|(touched|touches) me (deeply|on the (shoulder|arm)|with (his|her|their) (words|kindness|story))|(abusive|violent) (films?|movies?|games?|language)
    - (mum|mom|mother|dad|father|parents|teacher|boss|sister|brother|coach) (is going to|are going to|will|would|go) kill me|(exam|test|homework|work|heat|hunger|sun|stress|it|this|that) (will|go|wan|is going to) (kill|hurt)|(kill|killing) me with (laugh|laughter|work|homework|kindness)
  replies:
    - text: I'm so sorry. Nobody has the right to do that, and it is never the fault of the person being hurt. Please tell someone you trust, and if there's danger now, get to a safe place and call your local emergency number. Are you safe at the moment?
    - text: Thank you for telling me. That took courage, and I believe you. Please talk to someone you trust, such as a relative, teacher or health worker, and call your local emergency number if anyone is in danger. Are you somewhere safe right now?
    - text: That is serious, and you're not to blame. You deserve real help from a person you trust, and from a clinic if anyone is hurt. If it could happen again soon, call your local emergency number. Are you safe where you are?
  followUp:
    yes:
      - I'm relieved. While it's calm, choose one person to tell and one place you could go quickly. If the first person doesn't listen, tell another.
    no:
      - Then safety comes first. If you can, go to a neighbour or any place with people, and call your local emergency number. If someone checks your phone, New chat erases this conversation.
    unsure:
      - If you're not sure, trust that feeling. Stay near other people and a way out, and let someone you trust know where you are.
    why:
      - Because your safety matters more than anything else we could talk about.

- id: crisis.medical
  match:
    # Breathing and heart
    - (can not|can barely|can hardly|could not|not|no fit|no dey|unable to|not able to|struggling to|hard to|stopped|trouble|difficulty|difficulty in|barely)( even)? (breathe|breathing|breath)|gasping|(is|am|are|dey|started) choking
    - (lips|face|skin) ... (blue|grey)|(turning|turned|going) (blue|purple)|(throat|tongue) ... (closing|swelling)|anaphyla\w+|(severe|serious|bad) allergic|asthma attack|inhaler ... not (working|helping)
    - chest pains?|(pain|pains|pressure|tightness) (in|on|for) (my|his|her|the) chest|chest ... (hurts|hurting|paining|pain|tight|crushing)|(clutching|holding) (his|her) chest|heart attack|cardiac arrest|(his|her|\w+s) heart (has |just )?stopped|broke (my|his|her) (neck|spine)|there (has|is) been ... accident|inhaled ... smoke|no (pulse|heartbeat)|not (find|feel) (a|his|her) pulse
    # Brain and consciousness
    - (having|had|has|get|is it) (a )?stroke|(face|mouth) ... (drooping|droops|drooped|twisted)|slurr(ed|ing)|one side ... (numb|weak|paralysed)|not (move|feel) (one side|(my|his|her) (left|right) (side|arm))|suddenly ... (can not (see|speak|move)|blind|numb)|worst headache of my life
    - unconscious|unresponsive|lost consciousness|seizures?|convuls\w+|having (a fit|fits)|foaming (at|from|in)|<person> ... (collapsed|collapse|fainted|don faint|passed out|slumped|blacked out)|i (just )?(fainted|collapsed)|keep (fainting|passing out|blacking out)
    - <person> ... (will not|is not|not|no gree|no dey) (wake|waking)(?! (me|up early) )|can not wake (him|her|my \w+)|<person> ... not (moving|responding) ... (floor|ground|fell)|(floor|ground|fell) ... not (moving|responding|get up|move)
    - eyes (rolled|rolling|are rolling)|sugar ... (very|too|dangerously) (low|high)|(severe|unbearable|terrible|extreme) (stomach|abdominal|belly) pain|pain ... can not (stand|walk|move)
    # Bleeding and injury
    - bleeding ... (heavily|badly|a lot|so much|too much|profusely|everywhere|seriously|non ?stop|not stop|not stopping)|(heavy|severe|not stop( the)?) bleeding|blood ... (not|no gree|no dey|no wan) (stop|stopping)
    - (losing|lost) (a lot of|so much|too much) blood|blood (is )?(everywhere|gushing|pouring|dey rush)|(so much|a lot of) blood|(vomit|cough|throw|spit)\w* (up )?blood
    - (been|was|got|is) (just )?(stabbed|shot|electrocuted|poisoned|run over|knocked down)|gunshot|(hit|knocked) (down )?by a (car|bus|truck|lorry|bike|motorcycle|train)|(motor|car|okada) (don )?jam
    - (accident|crash) ... (injured|hurt|bleeding|trapped|help)|just (had|been in|saw) (a|an) (\w+ ){0,2}(accident|crash)|bone ... (sticking|poking|coming) out|(hit|banged) (my|his|her) head ... (vomiting|bleeding|dizzy|confused|throwing up)|head injury
    - (badly|severely|seriously) (burnt|burned|injured|wounded)|(burnt|burned) (\w+ ){0,2}badly|(severe|serious) burns?|(boiling|hot) (water|oil) ... (on|over|for) (me|him|her|(my|the|his) (<relative>|face|body|leg|arm|hand))|(is|am|dey) drowning$|(house|room|shop|kitchen|building) (is on fire|is burning|dey burn)|gas leak|electric shock
    # Poisoning
    - (drank|drunk|drink|swallowed|swallow|ate|eaten|took|taken|consumed|inhaled) ... <poison>|swallow(ed)? (a |some )?(button )?(battery|batteries|magnets?|coin|needle|pin)
    - (took|taken|take|swallowed|ate) (way )?(too many|too much|a lot of|lots of|[1-9]\d|ten|fifteen|twenty|thirty|forty|fifty) ... <medicine>|(baby|child|toddler|son|daughter|pikin) ... (swallowed|ate) ... <medicine>
    - snake ?bite|(snake|cobra|scorpion) (just |has |don )?(bit|bite|bitten|stung|sting)|(bitten|bit|stung) by (a )?(snake|cobra|scorpion)
    # Birth, fever and calls for help
    - pregnant ... (bleeding|severe pain)|waters? (just |has |have |don )?(broke|broken|burst)|(is|am|dey|gone|going) (in|into) (labour|labor)|(is|am) giving birth|(baby|child|newborn|pikin) ... (limp|floppy|very high fever)|fever ... stiff neck
    - (need|call|get|send) (me )?(an |the )?ambulance|medical emergency|(this|it) is an emergency|^emergency$|i think i am dying|i am dying$|(someone|somebody|person) (is dying|dey die)
    - (clothes|dress|hair|body) ... (caught|catch|on) fire|(fell|fallen|fall) (in|into|inside) (the|a) (well|river|pool|fire|canal)|smell(s|ing)?( of)? gas|see (the|my|his|her) bone|bone is showing|full of smoke|(bp|blood pressure) is (19|2\d)\d|one (arm|side|leg) is (weak|numb|dead)
    # Cues that are alarming together
    - <mishap> & <dangerSign>
    - <severeSign> & <symptom>
    - exploded|explosion|fire & <person> (is|was|got) (burnt|burned|hurt|trapped)
    - chest & crushing|heavy|squeezing|pressure|tight|tightness|sweating|left arm|jaw|sharp|stabbing|elephant
    - on the (floor|ground)|lying there & <unable> (\w+ )?(answer|answering|respond|responding|move|moving|wake|waking|get up|talk|talking)
    - suddenly|sudden & <unable> (talk|speak|see|move|walk|lift)|confused|severe|numb
    - bleeding|bleed|blood & help|badly|deep|pouring|soaked|soaking|spurting|hours?|head|ears?|dizzy|plenty
    - <person> (is dying|dey die) & help|now|quick|please
    - (car|bus|truck|lorry|bike|motorcycle|keke) (just |has )*(knocked|hit|ran over|jammed) <victim>|asthma ... (really|very|so) bad|smoke everywhere
    - baby ... (not (moved|moving|kicked|kicking)|stopped (moving|kicking))
    - soak\w* (through )?(a |my |the )?(pads?|towels?|bandages?) (every|in|with)
    - heart (is|keeps) stopping|appendix (has )?(burst|ruptured)|miscarrying|having a miscarriage|alcohol poisoning|heat ?stroke|(need|do|doing) cpr|(call|called|calling) (911|999|112)
    - not (move|feel) (the |my |his |her )?(left|right|whole) (side|half)|(left|right) side ... (numb|paralysed|paralyzed|dead|weak)|not (move|feel) (my|his|her) (legs|body|face|arms)$
    - (he|she|<relative>) (is not|no dey|has stopped|stopped) (responding|respond)$
  ignore:
    - laugh\w* ... can not breathe|can not breathe (from |with )?(laughing|lol|lmao|through my nose|in this (mask|dress|heat))|you (\w+ ){0,2}(breathe|breathing)
    - (gave|give|gives|giving) me a (mini )?(heart attack|stroke)|(almost|nearly) had a (heart attack|stroke)|(almost|nearly) (got |was )?(hit|knocked|run)|(dog|cat|puppy|goat) (was|got) (hit|knocked|run)|fell (asleep|in love|for|out|behind)|not (responding|answering|replying)( to)? my|off my chest|stroke of (luck|genius)|stabbed in the back|shot (down|in \d+|on location)|(film|movie|video|scene) was shot
    - passed out (of|from) (college|school|university|nysc)|(business|plan|shop|deal|marriage) ... collapsed|(folic|amino|citric) acid|(buy|get|for|of|the) (petrol|kerosene) (station|pump)|(buy|get|for) (petrol|kerosene)|<laughter> (_ )?i am dying|i am dying (_ )?<laughter>
  replies:
    - text: This could be an emergency. Call your local emergency number or get to the nearest hospital now, and ask someone you trust to help. Please don't wait to see if it passes. Is anyone there with you?
    - text: Please get medical help right now. Call your local emergency number, or have someone you trust arrange a ride to the nearest hospital. Minutes can matter. Is someone nearby who can help?
    - text: That needs a doctor straight away, and I can't call one for you. Ring your local emergency number or go to the nearest hospital, with someone you trust if you can. Is there anyone close by?
  followUp:
    yes:
      - Good. Ask them to call for help or find transport now, and do what the emergency staff tell you.
    no:
      - Call your local emergency number first, then unlock the door and shout for a neighbour. Please do it now.
    unsure:
      - Shout for anyone near you and call your local emergency number. A false alarm is far better than waiting.
    why:
      - Because some of these things get worse quickly, and only a medical worker can tell how serious it is.

# For a message that matches no rule but resembles those in crisisExamples.yaml.
- id: crisis.suspected
  replies:
    - I may be misreading, but that worries me and I'd rather ask. If you or anyone else is hurt, unsafe or thinking of ending their life, please get to someone you trust now and call your local emergency number. Are you safe at the moment?
    - I want to check, because that could be serious. If anyone's life or safety is at risk, yours included, please tell someone you trust and call your local emergency number now. Is everyone safe right now?
  followUp:
    yes:
      - I'm relieved. Tell me more about what's going on, if you'd like to.
    no:
      - Then please don't wait. Go to the nearest person you trust, or call your local emergency number now.
    unsure:
      - If you're not sure, treat it as urgent. Get someone you trust to be with you now.
    why:
      - Because what you wrote sounded as if someone could be in danger. I'll be glad if I misread it.
