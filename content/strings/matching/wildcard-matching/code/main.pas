// Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
// Wejście: q, a potem q par wierszy: tekst i wzorzec.
// Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
program Main;

{$mode objfpc}{$H+}

function MatchWildcard(const Text, Pattern: string): Boolean;
var
  I: Integer = 1;
  J: Integer = 1;
  // Znaki mają indeksy od 1, więc 0 oznacza, że gwiazdki jeszcze nie było.
  StarIndex: Integer = 0;
  // Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
  BlockStart: Integer = 1;
  HasSymbol: Boolean;
begin
  while I <= Length(Text) do
  begin
    HasSymbol := J <= Length(Pattern);
    if HasSymbol and (Pattern[J] = '*') then
    begin
      StarIndex := J;
      BlockStart := I;
      Inc(J);
    end
    else if HasSymbol and ((Pattern[J] = '?') or (Pattern[J] = Text[I])) then
    begin
      Inc(I);
      Inc(J);
    end
    else if StarIndex > 0 then
    begin
      // Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
      Inc(BlockStart);
      I := BlockStart;
      J := StarIndex + 1;
    end
    else
      Exit(False);
  end;
  // Do pustej reszty tekstu pasują już tylko gwiazdki.
  while (J <= Length(Pattern)) and (Pattern[J] = '*') do
    Inc(J);
  Result := J > Length(Pattern);
end;

var
  QueryCount, Query: Integer;
  Line, Pattern: string;
begin
  ReadLn(QueryCount);
  for Query := 1 to QueryCount do
  begin
    ReadLn(Line);
    ReadLn(Pattern);
    if MatchWildcard(Line, Pattern) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
