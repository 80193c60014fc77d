// Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
// Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
// Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  // Indeksem jest sama litera, więc nie trzeba obliczać jej numeru.
  TAlphabet = array['A'..'Z'] of Char;

function SubstituteLetters(const S: string; const Alphabet: TAlphabet): string;
var
  I: Integer;
begin
  Result := S;
  for I := 1 to Length(S) do
    case S[I] of
      'A'..'Z': Result[I] := Alphabet[S[I]];
      'a'..'z': Result[I] := LowerCase(Alphabet[UpCase(S[I])]);
    end;
end;

// Zwraca alfabet, który cofa podstawienie.
function InvertAlphabet(const Alphabet: TAlphabet): TAlphabet;
var
  Letter: Char;
begin
  for Letter := 'A' to 'Z' do
    Result[Alphabet[Letter]] := Letter;
end;

// Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
function ExpandPairs(const Key: string): TAlphabet;
var
  Letter: Char;
  Pair: string;
begin
  for Letter := 'A' to 'Z' do
    Result[Letter] := Letter;
  for Pair in Key.Split(['-']) do
  begin
    Result[Pair[1]] := Pair[2];
    Result[Pair[2]] := Pair[1];
  end;
end;

var
  Key, Line: string;
  Alphabet, Inverse: TAlphabet;
  Letter: Char;
  QueryCount, I: Integer;
begin
  ReadLn(Key);
  if Key.Contains('-') then
    Alphabet := ExpandPairs(Key)
  else
    for Letter := 'A' to 'Z' do
      Alphabet[Letter] := Key[Ord(Letter) - Ord('A') + 1];
  Inverse := InvertAlphabet(Alphabet);
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    if Line[1] = 'E' then
      WriteLn(SubstituteLetters(Copy(Line, 3), Alphabet))
    else
      WriteLn(SubstituteLetters(Copy(Line, 3), Inverse));
  end;
end.
