// Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
// Wejście: q, a potem q par słów z małych liter od a do z.
// Wyjście: TAK albo NIE dla każdej pary.
program Main;

{$mode objfpc}{$H+}

uses
  StrUtils;

function AreAnagrams(const First, Second: string): Boolean;
var
  Counts: array['a'..'z'] of Integer;
  Letter: Char;
begin
  if Length(First) <> Length(Second) then
    Exit(False);
  for Letter := 'a' to 'z' do
    Counts[Letter] := 0;
  for Letter in First do
    Inc(Counts[Letter]);
  for Letter in Second do
  begin
    if Counts[Letter] = 0 then
      Exit(False);
    Dec(Counts[Letter]);
  end;
  // Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
  Result := True;
end;

const
  Whitespace = [' ', #9];

var
  PairCount, I: Integer;
  Line, First, Second: string;
begin
  ReadLn(PairCount);
  for I := 1 to PairCount do
  begin
    ReadLn(Line);
    First := ExtractWord(1, Line, Whitespace);
    Second := ExtractWord(2, Line, Whitespace);
    if AreAnagrams(First, Second) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
