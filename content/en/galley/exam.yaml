questions:
  - id: q1
    skill: listening
    audioText: Those potatoes are already peeled and weighed. Now I need them in small cubes.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Yes, Chef. I'll dice them.
    distractors:
      - Yes, Chef. I'll julienne them.
      - Yes, Chef. I'll peel them.
      - Yes, Chef. I'll weigh them.
    tr: Küçük küpler hâlinde doğramak dice'tır.
    en: To cut into small cubes is to dice.
  - id: q2
    skill: listening
    audioText: The pasta is done. Quick, we need to get the water off it.
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: I'll get the colander, Chef.
    distractors:
      - I'll get the grater, Chef.
      - I'll get the whisk, Chef.
      - I'll get the rolling pin, Chef.
    tr: Makarnanın suyu kevgirle (colander) süzülür.
    en: You drain pasta in a colander.
  - id: q3
    skill: listening
    audioText: I asked for five kilos of onions for the fish soup. When will I have them?
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: In about five minutes, Chef.
    distractors:
      - About five kilos, Chef.
      - On the top shelf, Chef.
      - For the fish soup, Chef.
    tr: '"When" zamanı sorar.'
    en: '"When" asks for a time.'
  - id: q4
    skill: listening
    audioText: Your hair is covered and your apron is clean. But you can't work in my galley in just your socks!
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Sorry, Chef. I'll get my safety shoes.
    distractors:
      - Sorry, Chef. I'll take it off now.
      - Sorry, Chef. I'll put on a hairnet.
      - Sorry, Chef. I'll change my apron.
    tr: Sorun ayaklarınızda; iş ayakkabısı gerekiyor.
    en: The chef is talking about your feet.
  - id: q5
    skill: listening
    audioText: The heat is just right, and leave the pot open. But don't let that spoon stop, or the sauce will stick.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Okay, I'll keep stirring it.
    distractors:
      - Okay, I'll turn the heat down.
      - Okay, I'll turn the heat up.
      - Okay, I'll put the lid on.
    tr: Kaşığın durmaması, karıştırmaya devam etmek demektir.
    en: "\"Don't let that spoon stop\" means keep stirring."
  - id: q6
    skill: listening
    audioText: A hundred and eighty is too hot for these. Make it twenty degrees lower, and give them a quarter of an hour.
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: 160 degrees for 15 minutes. Yes, Chef.
    distractors:
      - 160 degrees for 50 minutes. Yes, Chef.
      - 180 degrees for 15 minutes. Yes, Chef.
      - 180 degrees for 50 minutes. Yes, Chef.
    tr: 180'in 20 eksiği 160, çeyrek saat 15 dakikadır.
    en: Twenty below 180 is 160, and a quarter of an hour is 15 minutes.
  - id: q7
    skill: listening
    audioText: This tomato sauce is salty enough and spicy enough, and it isn't too thick. It's just too sour.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: I'll add some sugar, Chef.
    distractors:
      - I'll add some salt, Chef.
      - I'll add some stock, Chef.
      - I'll add some chili, Chef.
    tr: Tek sorun ekşilik; şeker bunu dengeler.
    en: Sugar helps a sauce that is too sour.
  - id: q8
    skill: listening
    audioText: You have four duck on order. Table six has just canceled one. What's your total?
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Heard! Three duck all day.
    distractors:
      - Heard! Four duck all day.
      - Heard! Five duck all day.
      - Heard! Six duck all day.
    tr: Dört siparişten biri iptal oldu; toplam üç.
    en: Four minus one is three.
  - id: q9
    skill: listening
    audioText: Table twelve is already eating. Twenty has finished the appetizers, so start their main courses.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Heard! Firing table twenty now.
    distractors:
      - Heard! Firing table twelve now.
      - Heard! Holding table twelve.
      - Heard! Holding table twenty.
    tr: Yemeğe başlamak fire'dır; masa 20 (twenty).
    en: To fire an order is to start it, and the table is twenty.
  - id: q10
    skill: listening
    audioText: I can see seventy-five degrees in the log for this turkey. Where did you put the probe?
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: In the thickest part, Chef.
    distractors:
      - It's at seventy-five degrees, Chef.
      - I checked it ten minutes ago, Chef.
      - Yes, it's in the log, Chef.
    tr: Termometrenin nereye batırıldığı soruluyor.
    en: The chef asks where you measured.
  - id: q11
    skill: listening
    audioText: This salad is fresh, it has a date, and it's on the right shelf. But why is it open to the air?
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: I'll cover it with plastic wrap.
    distractors:
      - I'll label it right away.
      - I'll throw it away now.
      - I'll move it to the bottom shelf.
    tr: Salatanın üstü açık; kapatılması gerekiyor.
    en: The only problem is that it has no cover.
  - id: q12
    skill: listening
    audioText: The guest at table three can have wheat, celery and seafood. Does this plate have any other allergen?
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Yes, there's mustard in the dressing.
    distractors:
      - Yes, there's celery in the stock.
      - Yes, there's wheat flour in the sauce.
      - Yes, there's shrimp in the rice.
    tr: Buğday, kereviz ve deniz ürünü sorun değil; bunların dışındaki alerjen hardal.
    en: Mustard is the only one that the chef hasn't named.
  - id: q13
    skill: listening
    audioText: Stop! Don't put those trays in the dishwasher with all that old food on them.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Okay, I'll scrape them first.
    distractors:
      - Okay, I'll let them air-dry.
      - Okay, I'll rinse them again.
      - Okay, I'll get a test strip.
    tr: Yıkamadan önce yemek artıkları sıyrılır (scrape).
    en: Old food must be scraped off before washing.
  - id: q14
    skill: listening
    audioText: You have diarrhea? Then you can't work today. How long have you had it?
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: It started last night.
    distractors:
      - I cut it on the slicer.
      - Yes, the nurse put a bandage on it.
      - No, it isn't bleeding now.
    tr: Hastalığın ne zamandır sürdüğü soruluyor.
    en: '"How long have you had it?" asks when it began.'
  - id: q15
    skill: listening
    audioText: I hear the fruit came on time and looks fresh. Did we get everything that we ordered?
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Two crates are missing, Chef.
    distractors:
      - I rejected it because of the mold, Chef.
      - It arrived at six thirty, Chef.
      - I washed the apples first, Chef.
    tr: Siparişin tam gelip gelmediği soruluyor.
    en: The chef asks if the delivery was complete.
  - id: q16
    skill: listening
    audioText: This fish has come back. It's hot and it's cooked perfectly, but the ticket says plain, with nothing on top.
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Sorry, Chef. I'll remake it without the sauce.
    distractors:
      - Sorry, Chef. I'll cook the new one for longer.
      - Sorry, Chef. I'll take the new one off sooner.
      - Sorry, Chef. I'll put it on a warm plate.
    tr: Fişte sade yazıyor; balık sossuz yapılmalıydı.
    en: '"Plain, with nothing on top" means no sauce.'
  - id: q17
    skill: listening
    audioText: I see from your log that the hood is cleaned every night. Whose job is it?
    prompt: What do you say to the inspector?
    instruction:
      tr: Denetçiye ne dersiniz?
    answer: The night steward does that.
    distractors:
      - It's cleaned every night.
      - They're kept in a locked cabinet.
      - We report it to the chef at once.
    tr: '"Whose job" işi kimin yaptığını sorar.'
    en: '"Whose job is it?" asks for a person.'
  - id: q18
    skill: listening
    audioText: The grill is fine tonight, but the cold section is falling behind. Go and give them a hand.
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Yes, Chef. I'll help with the salads.
    distractors:
      - Yes, Chef. I'll take over the grill.
      - Yes, Chef. I'll train the new commis.
      - Yes, Chef. I'll make the portions smaller.
    tr: Soğuk bölüm salataları hazırlar; yardım oraya isteniyor.
    en: The cold section makes the salads.
  - id: q19
    skill: listening
    audioText: This soup came out of the walk-in, and it's still at four degrees. It goes on the hot buffet in half an hour.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: I'll reheat it to seventy-four.
    distractors:
      - I'll divide it into shallow pans.
      - I'll put it in an ice bath.
      - I'll move it to the blast chiller.
    tr: Soğuk çorba sıcak büfeye çıkmadan önce 74 dereceye ısıtılır.
    en: Cold soup must be reheated before it goes on the hot buffet.
  - id: q20
    skill: listening
    audioText: The alarm is on and the power is off. It's only one small pan. Bring me something to cover it!
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: I'm getting the fire blanket now!
    distractors:
      - I'm raising the alarm now!
      - I'm shutting off the power now!
      - I'm getting everybody out now!
    tr: "Şef tavayı örtecek bir şey istiyor: yangın battaniyesi."
    en: The chef wants something to cover the pan.
  - id: q21
    skill: listening
    audioText: This recipe is for eighty portions, but we need only forty, and we need them tonight.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Okay, I'll make half the recipe.
    distractors:
      - Okay, I'll double the recipe.
      - Okay, I'll make the usual amount.
      - Okay, I'll make it tomorrow instead.
    tr: Kırk porsiyon, seksenin yarısıdır.
    en: Forty is half of eighty.
  - id: q22
    skill: listening
    audioText: Forget the onions. Do the peppers, but not before you've finished the carrots.
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Yes, Chef. Carrots first, then peppers.
    distractors:
      - Yes, Chef. Onions first, then carrots.
      - Yes, Chef. Carrots first, then onions.
      - Yes, Chef. Peppers first, then onions.
    tr: Soğan yok; biberler havuçlardan sonra yapılacak.
    en: There are no onions to do, and the peppers come after the carrots.
  - id: q23
    skill: listening
    audioText: That's the right sauce, and it's fully thawed. But ten liters will never fit in there.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: I'll find a bigger container.
    distractors:
      - I'll thaw it in the walk-in.
      - I'll use the older one first.
      - I'll put it back in the freezer.
    tr: Sos kaba sığmıyor; daha büyüğü gerekiyor.
    en: '"It will never fit" means that the container is too small.'
  - id: q24
    skill: listening
    audioText: The hood and the fryer look good. But there's dirty water around your feet, and it isn't going down.
    voice: female
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: I'll clean the floor drain, Chef.
    distractors:
      - I'll clean the hood filters, Chef.
      - I'll refill the paper towels, Chef.
      - I'll change the fryer oil, Chef.
    tr: Yerdeki su gitmiyor; yer gideri temizlenmeli.
    en: Water that stays on the floor means a blocked drain.
  - id: q25
    skill: listening
    audioText: No asparagus at your station? Don't change the dish. We have two more crates in the cold room.
    prompt: What do you say to the chef?
    instruction:
      tr: Şefe ne dersiniz?
    answer: Heard! I'll get more from the walk-in.
    distractors:
      - Heard! I'll use broccoli instead.
      - Heard! I'll tell the waiters it's finished.
      - Heard! I'll save two portions.
    tr: Soğuk odada iki kasa daha kuşkonmaz var.
    en: The cold room is the walk-in.
  - id: q26
    skill: listening
    audioText: This stockpot is too heavy for one person. Can you help me lift it?
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Sure, I'll take the other handle.
    distractors:
      - Sure, but please bring it back.
      - Sure, I'll watch it for you.
      - Sure, I'll show you how.
    tr: İş arkadaşınız kazanı birlikte kaldırmak istiyor.
    en: Your coworker wants help with lifting.
  - id: q27
    skill: listening
    audioText: I know the sous chef isn't on duty yet. When does he come in?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: He starts at two today.
    distractors:
      - That's the sous chef.
      - He's in the butcher shop.
      - He's from Indonesia.
    tr: Şefin işe kaçta başladığı soruluyor.
    en: The question is about his starting time.
  - id: q28
    skill: listening
    audioText: I need exactly two hundred milliliters of milk for this. How do I get the amount right?
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Use a measuring cup.
    distractors:
      - Use the stockpot.
      - Use the frying pan.
      - Use a baking tray.
    tr: Sıvı miktarı ölçü kabıyla ölçülür.
    en: A measuring cup shows the exact amount.
  - id: q29
    skill: listening
    audioText: I'm new in this section. How often do we check the freezer temperature?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Twice a day.
    distractors:
      - Two tablespoons.
      - For two hours.
      - At two o'clock.
    tr: '"How often" sıklık sorar.'
    en: '"How often" asks for the number of times.'
  - id: q30
    skill: listening
    audioText: Watch out! Somebody has spilled oil on the floor, right in front of the oven.
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Thanks, I'll walk around it.
    distractors:
      - Thanks, I'll use an oven mitt.
      - Thanks, I'll take a sharper one.
      - Thanks, I'll take them out now.
    tr: Yerde yağ var; üzerine basmamak gerekir.
    en: The warning is about oil on the floor.
  - id: q31
    skill: listening
    audioText: I can see the garnish is on, and I know it's for my table. Can this plate go now?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: It's ready. You can take it.
    distractors:
      - Wait, it still needs the garnish.
      - No, that one is for table nine.
      - The one with the red flag on it.
    tr: Garson tabağı alıp alamayacağını soruyor.
    en: The waiter asks if the plate can go.
  - id: q32
    skill: listening
    audioText: "We had three hundred and thirty guests last night. Tonight is quieter: two hundred and thirteen."
    voice: female
    prompt: How many covers are there tonight?
    instruction:
      tr: Bu akşam kaç kişilik servis var?
    answer: "213"
    distractors:
      - "230"
      - "313"
      - "330"
    tr: 330 dün akşamdı; bu akşam 213.
    en: Last night it was 330. Tonight it is 213.
  - id: q33
    skill: listening
    audioText: The rice and the tuna are good until tomorrow, and the chicken came in today. The date on the cream was yesterday.
    prompt: Which food must be thrown away?
    instruction:
      tr: Hangi yiyecek atılmalı?
    answer: the cream
    distractors:
      - the rice
      - the chicken
      - the tuna
    tr: Kremanın tarihi dün dolmuş.
    en: The cream is past its date.
  - id: q34
    skill: listening
    audioText: Maria usually does the sauces, but she's sick. David, stay on the grill with Anna. Peter, you take Maria's section.
    voice: female
    prompt: Who is in charge of the sauces today?
    instruction:
      tr: Bugün soslardan kim sorumlu?
    answer: Peter
    distractors:
      - Maria
      - David
      - Anna
    tr: Maria'nın bölümünü, yani sosları Peter alıyor.
    en: Peter takes Maria's section, which is the sauces.
  - id: q35
    skill: listening
    audioText: We've used the yellow and brown boards for bread, and the black one had nuts on it. Take the white one. It's just been sanitized.
    prompt: Which cutting board is for the allergy order?
    instruction:
      tr: Alerjili misafirin siparişi için hangi kesme tahtası kullanılacak?
    answer: the white one
    distractors:
      - the brown one
      - the yellow one
      - the black one
    tr: Yeni dezenfekte edilen beyaz tahta kullanılacak.
    en: The white board has just been sanitized.
  - id: q36
    skill: listening
    audioText: You left the probe next to the sink. I used it at the pass, cleaned it and put it back in the drawer.
    voice: female
    prompt: Where is the probe thermometer now?
    instruction:
      tr: Saplama termometre şu anda nerede?
    answer: in the drawer
    distractors:
      - at the pass
      - next to the sink
      - in the chef's office
    tr: Termometre en son çekmeceye konmuş.
    en: The last place is the drawer.
  - id: q37
    skill: reading
    passage: "Prep list: chopped herbs by 11:00, sliced garlic by 10:30, diced carrots by 10:00. The peeled potatoes are needed half an hour before the carrots."
    prompt: What must be ready first?
    instruction:
      tr: Önce hangisi hazır olmalı?
    answer: the potatoes
    distractors:
      - the garlic
      - the carrots
      - the herbs
    tr: Patatesler 9.30'da, yani hepsinden önce gerekiyor.
    en: The potatoes are needed at 9:30.
  - id: q38
    skill: reading
    passage: "Remember: first in, first out. Tomato sauce in the walk-in: A was made on June 12, B on June 14, C on June 13 and D on June 11. Today is June 15, and all four are still good."
    prompt: Which container do you use first?
    instruction:
      tr: Önce hangi kabı kullanırsınız?
    answer: container D
    distractors:
      - container A
      - container B
      - container C
    tr: İlk giren ilk çıkar; en eski olan 11 Haziran tarihli D.
    en: The oldest sauce is used first.
  - id: q39
    skill: reading
    passage: "Hot food must be held at 57°C or above. Buffet log, 1:00 p.m.: rice 58°C, stew 71°C, soup 54°C, pasta 57°C."
    prompt: Which dish needs corrective action?
    instruction:
      tr: Hangi yemek için düzeltici işlem gerekiyor?
    answer: the soup
    distractors:
      - the rice
      - the stew
      - the pasta
    tr: Yalnızca çorba 57 derecenin altında.
    en: Only the soup is below 57 degrees.
  - id: q40
    skill: reading
    passage: "Pancakes for 100 guests: 4 kilos of flour, 1 kilo of sugar, 3 trays of eggs. Note from the chef: only 50 guests for breakfast today."
    prompt: How much flour do you need today?
    instruction:
      tr: Bugün ne kadar un gerekiyor?
    answer: 2 kilos
    distractors:
      - 1 kilo
      - 3 kilos
      - 4 kilos
    tr: Misafir sayısı yarıya indi; dört kilonun yarısı iki kilodur.
    en: Half the guests need half of four kilos.
  - id: q41
    skill: reading
    passage: "Noodle salad, recipe update: We still use sesame oil and sliced celery. The mustard has been taken out of the dressing, and we now season it with soy sauce instead of salt."
    prompt: Which allergen is new in this dish?
    instruction:
      tr: Bu yemekte hangi alerjen yeni?
    answer: soy
    distractors:
      - mustard
      - celery
      - sesame
    tr: Soya sosu yeni eklendi; susam ve kereviz zaten vardı.
    en: Soy sauce is new. Sesame and celery were there before.
  - id: q42
    skill: reading
    passage: "After the inspection: The hood was cleaned the same night. The plumber has been here for the faucet and the drain, and both are fine. We are still waiting for a part for the light above the pass."
    prompt: Which problem has not been fixed yet?
    instruction:
      tr: Hangi sorun henüz giderilmedi?
    answer: the broken light
    distractors:
      - the greasy hood
      - the slow floor drain
      - the leaking faucet
    tr: Lambanın parçası hâlâ bekleniyor.
    en: They are still waiting for a part for the light.
  - id: q43
    skill: reading
    passage: "Delivery note: Tomatoes a little soft, accepted for soup. Canned beans: box wet, but no dents. Lemons: mold in both crates, rejected. Mushrooms: not on the truck, coming tomorrow."
    prompt: What was sent back to the supplier?
    instruction:
      tr: Tedarikçiye ne geri gönderildi?
    answer: the lemons
    distractors:
      - the tomatoes
      - the canned beans
      - the mushrooms
    tr: Reddedilen (rejected) limonlar; mantarlar hiç gelmemiş.
    en: The lemons were rejected. The mushrooms never came.
  - id: q44
    skill: reading
    passage: "Cooling log, beef stock: 57°C at 1:00, 35°C at 2:00, 19°C at 3:00. Take a reading every hour until it reaches 5°C."
    prompt: When must you check the temperature next?
    instruction:
      tr: Sıcaklığı bir sonraki sefer saat kaçta ölçmelisiniz?
    answer: at 4:00
    distractors:
      - at 2:30
      - at 3:00
      - at 3:30
    tr: Son ölçüm 3.00'te; bir saat sonrası 4.00.
    en: The last reading was at 3:00, and you check every hour.
  - id: q45
    skill: reading
    passage: "Team: You already cook in small amounts and save vegetable ends for stock. Thank you. The serving spoons will stay the same. From Monday, put the waste bin on the scale after every meal and write down the number."
    prompt: What does the chef want the cooks to do about food waste?
    instruction:
      tr: Şef, gıda israfı için aşçılardan ne istiyor?
    answer: weigh it after each service
    distractors:
      - cook in smaller amounts
      - use smaller serving spoons
      - save vegetable ends for stock
    tr: Çöp kovasını tartıya koymak, atığı tartmak demektir.
    en: Putting the bin on the scale means weighing the waste.
  - id: q46
    skill: grammar
    prompt: The butcher and the baker ___ on their break.
    answer: are
    distractors:
      - is
      - am
      - be
    tr: "İki kişi çoğuldur: are."
    en: Two people take "are".
  - id: q47
    skill: grammar
    prompt: Always ___ your hands after you touch raw chicken.
    answer: wash
    distractors:
      - washing
      - to wash
      - washes
    tr: Talimat yalın fiille verilir.
    en: An instruction uses the base verb.
  - id: q48
    skill: grammar
    prompt: The lids are hanging ___ the wall, above the sink.
    answer: "on"
    distractors:
      - in
      - to
      - into
    tr: "Duvarda: on the wall."
    en: Things hang "on" a wall.
  - id: q49
    skill: grammar
    prompt: Can you ___ me the sieve, please?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: pass
    distractors:
      - passing
      - to pass
      - passed
    tr: Can'den sonra fiil yalın gelir.
    en: Use the base verb after "can".
  - id: q50
    skill: grammar
    prompt: Take these peppers and cut ___ into strips.
    answer: them
    distractors:
      - it
      - they
      - their
    tr: Çoğul nesne zamiri them'dir.
    en: The plural object is "them".
  - id: q51
    skill: grammar
    prompt: How ___ flour is left in the bag?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: much
    distractors:
      - many
      - often
      - few
    tr: "Flour sayılamaz: how much."
    en: '"Flour" is uncountable.'
  - id: q52
    skill: grammar
    prompt: Add three ___ vinegar to the dressing.
    answer: tablespoons of
    distractors:
      - tablespoon of
      - of tablespoons
      - tablespoons from
    tr: Ölçü çoğul olur ve of alır.
    en: The measure is plural and takes "of".
  - id: q53
    skill: grammar
    prompt: Be careful, the milk ___ over!
    answer: is boiling
    distractors:
      - is boil
      - are boiling
      - boiling is
    tr: Şu anda olan eylem is + -ing ile anlatılır.
    en: Use "is" and -ing for what is happening now.
  - id: q54
    skill: grammar
    prompt: Roast the lamb ___ forty minutes, and then let it rest.
    answer: for
    distractors:
      - until
      - at
      - during
    tr: Süre for ile söylenir.
    en: Use "for" with a length of time.
  - id: q55
    skill: grammar
    prompt: The oil isn't ___ to fry the fish yet.
    answer: hot enough
    distractors:
      - enough hot
      - too much hot
      - so much hot
    tr: Enough sıfattan sonra gelir.
    en: '"Enough" comes after the adjective.'
  - id: q56
    skill: grammar
    prompt: Sorry, Chef. It ___ happen again.
    answer: won't
    distractors:
      - isn't
      - don't
      - hasn't
    tr: Geleceğe dair söz won't ile verilir.
    en: Use "won't" for a promise about the future.
  - id: q57
    skill: grammar
    prompt: Raw meat ___ be stored above salads. It's dangerous.
    answer: must not
    distractors:
      - doesn't must
      - not must
      - must not to
    tr: Yasak must not + yalın fiil ile söylenir.
    en: '"Must not" and the base verb state a ban.'
  - id: q58
    skill: grammar
    prompt: This sauce was made ___ Monday morning.
    answer: "on"
    distractors:
      - in
      - at
      - to
    tr: Gün adıyla on kullanılır.
    en: Use "on" with a day.
  - id: q59
    skill: grammar
    prompt: There are ___ crustaceans in this soup. I checked the recipe.
    answer: "no"
    distractors:
      - any
      - not
      - none
    tr: Olumlu fiilden sonra ismin önüne no gelir.
    en: Use "no" directly before the noun.
  - id: q60
    skill: grammar
    prompt: ___ we have to sanitize the shelves every day?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: Do
    distractors:
      - Are
      - Must
      - Have
    tr: Have to ile soru do ile kurulur.
    en: A question with "have to" starts with "do".
  - id: q61
    skill: grammar
    prompt: The knife slipped, and my finger ___ a lot.
    answer: bled
    distractors:
      - blood
      - bleeding
      - was bleed
    tr: Bleed'in geçmiş zamanı bled'dir.
    en: The past of "bleed" is "bled".
  - id: q62
    skill: grammar
    prompt: These strawberries don't look ___.
    answer: fresh
    distractors:
      - freshly
      - like fresh
      - freshness
    tr: Look'tan sonra sıfat gelir.
    en: '"Look" is followed by an adjective.'
  - id: q63
    skill: grammar
    prompt: Chef, we have just ___ out of butter.
    answer: run
    distractors:
      - ran
      - running
      - runs
    tr: "Have'den sonra üçüncü hâl gelir: run."
    en: The past participle of "run" is "run".
  - id: q64
    skill: grammar
    prompt: The thermometers ___ in ice water every morning.
    answer: are tested
    distractors:
      - is tested
      - are test
      - is testing
    tr: "Çoğul özneyle edilgen: are + üçüncü hâl."
    en: The plural passive is "are" and the participle.
  - id: q65
    skill: grammar
    prompt: The chef wants ___ the walk-in before lunch.
    answer: us to clean
    distractors:
      - that we clean
      - we to clean
      - us clean
    tr: Kalıp want + kişi + to + fiildir.
    en: The pattern is "want someone to do something".
  - id: q66
    skill: grammar
    prompt: The rice won't cool in time unless you ___ it out on trays.
    answer: spread
    distractors:
      - will spread
      - spreading
      - to spread
    tr: Unless'ten sonra geniş zaman gelir.
    en: Use the present simple after "unless".
  - id: q67
    skill: vocabulary
    prompt: The person who cuts and prepares the meat is the ___.
    answer: butcher
    distractors:
      - supplier
      - steward
      - inspector
    tr: "Kasap: butcher."
    en: A butcher prepares meat.
  - id: q68
    skill: vocabulary
    prompt: Cover your head with a ___ before you go into the galley.
    answer: hairnet
    distractors:
      - lid
      - bandage
      - hood filter
    tr: "Bone: hairnet."
    en: A hairnet keeps hair out of the food.
  - id: q69
    skill: vocabulary
    prompt: Beat the egg whites with a ___.
    answer: whisk
    distractors:
      - peeler
      - grater
      - scale
    tr: "Çırpma teli: whisk."
    en: A whisk beats air into eggs.
  - id: q70
    skill: vocabulary
    prompt: Make the dough flat with a ___.
    answer: rolling pin
    distractors:
      - test strip
      - deep fryer
      - floor drain
    tr: "Merdane: rolling pin."
    en: A rolling pin makes dough flat.
  - id: q71
    skill: vocabulary
    prompt: To cut carrots into long, thin sticks is to ___ them.
    answer: julienne
    distractors:
      - dice
      - peel
      - sear
    tr: "İnce uzun doğramak: julienne."
    en: Julienne is a cut like matchsticks.
  - id: q72
    skill: vocabulary
    prompt: Don't let the stock boil hard. Let it ___ gently.
    answer: simmer
    distractors:
      - sear
      - fry
      - roast
    tr: "Kısık ateşte kaynamak: simmer."
    en: To simmer is to cook just below boiling.
  - id: q73
    skill: vocabulary
    prompt: Brown the steak quickly in a very hot pan. We call this ___ it.
    answer: searing
    distractors:
      - thawing
      - rinsing
      - boiling
    tr: "Mühürlemek: sear."
    en: Searing browns the outside quickly.
  - id: q74
    skill: vocabulary
    prompt: Don't forget to ___ the fish with salt and pepper.
    answer: season
    distractors:
      - section
      - scrape
      - sanitize
    tr: "Tuz ve baharatla tatlandırmak: season."
    en: To season food is to add salt or spices.
  - id: q75
    skill: vocabulary
    prompt: Finished plates wait for the waiters at the ___.
    answer: pass
    distractors:
      - sink
      - hood
      - drain
    tr: "Yemeklerin çıktığı tezgâh: the pass."
    en: The pass is between the cooks and the waiters.
  - id: q76
    skill: vocabulary
    prompt: Chicken, turkey and duck are all ___.
    answer: poultry
    distractors:
      - mollusks
      - herbs
      - pests
    tr: "Kümes hayvanları: poultry."
    en: Poultry is meat from birds.
  - id: q77
    skill: vocabulary
    prompt: Push the probe into the middle to get the ___ temperature.
    answer: core
    distractors:
      - room
      - top
      - skin
    tr: "İç sıcaklık: core temperature."
    en: The core is the center of the food.
  - id: q78
    skill: vocabulary
    prompt: Crab, lobster and shrimp are ___.
    answer: crustaceans
    distractors:
      - mollusks
      - bacteria
      - cereals
    tr: Yengeç, ıstakoz ve karides kabuklulardır.
    en: These animals are crustaceans. Mussels and squid are mollusks.
  - id: q79
    skill: vocabulary
    prompt: After washing, ___ the soap off with clean water.
    answer: rinse
    distractors:
      - roast
      - reheat
      - reject
    tr: "Durulamak: rinse."
    en: To rinse is to remove soap with water.
  - id: q80
    skill: vocabulary
    prompt: Use ___ gloves once, and then throw them away.
    answer: disposable
    distractors:
      - dented
      - missing
      - rotten
    tr: "Tek kullanımlık: disposable."
    en: Disposable things are used only once.
  - id: q81
    skill: vocabulary
    prompt: There are green and white spots of ___ on this old bread.
    answer: mold
    distractors:
      - stock
      - smoke
      - flame
    tr: "Küf: mold."
    en: Mold grows on old food.
  - id: q82
    skill: vocabulary
    prompt: The toast is completely black. It's ___.
    answer: burnt
    distractors:
      - raw
      - bland
      - thick
    tr: "Yanmış: burnt."
    en: Food that turns black is burnt.
  - id: q83
    skill: vocabulary
    prompt: Mice, flies and cockroaches are ___.
    answer: pests
    distractors:
      - pets
      - guests
      - covers
    tr: "Haşere ve zararlılar: pests."
    en: Pests are animals that must stay out of a kitchen.
  - id: q84
    skill: vocabulary
    prompt: We expect 300 guests for dinner, so that's 300 ___.
    answer: covers
    distractors:
      - lids
      - sections
      - shelves
    tr: "Servis edilen kişi sayısı: covers."
    en: One cover is one guest's meal.
  - id: q85
    skill: vocabulary
    prompt: Soup cools faster in a wide, ___ pan than in a deep pot.
    answer: shallow
    distractors:
      - narrow
      - sharp
      - thick
    tr: "Sığ: shallow."
    en: '"Shallow" is the opposite of "deep".'
  - id: q86
    skill: vocabulary
    prompt: To make hot food cold very fast, use the ___.
    answer: blast chiller
    distractors:
      - bain-marie
      - dishwasher
      - deep fryer
    tr: "Şok soğutucu: blast chiller."
    en: A blast chiller cools food quickly.
  - id: q87
    skill: vocabulary
    prompt: Never leave hot oil alone. It can ___ fire.
    answer: catch
    distractors:
      - get
      - hold
      - bring
    tr: "Alev almak: catch fire."
    en: The phrase is "catch fire".
  - id: q88
    skill: vocabulary
    prompt: If you see flames, first ___ the alarm.
    answer: raise
    distractors:
      - rise
      - lift
      - grow
    tr: "Alarm vermek: raise the alarm."
    en: The phrase is "raise the alarm".
  - id: q89
    skill: vocabulary
    prompt: Put the butter on the ___. We need exactly 250 grams.
    answer: scale
    distractors:
      - stove
      - sieve
      - timer
    tr: "Tartı: scale."
    en: A scale shows weight.
  - id: q90
    skill: vocabulary
    prompt: Before service, the chef explains the menu at a short ___.
    answer: briefing
    distractors:
      - portion
      - delivery
      - ticket
    tr: "Servis öncesi kısa toplantı: briefing."
    en: A briefing is a short meeting with instructions.
