// Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
// Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
// Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  Alphabet = 'ABCDEFGHIKLMNOPQRSTUVWXYZ';
  Side = 5;
  EncryptStep = 1;
  DecryptStep = Side - 1;

function NormalizeText(const S: string): string;
var
  Letter: Char;
begin
  Result := '';
  for Letter in UpperCase(S) do
    if Letter = 'J' then
      Result := Result + 'I'
    else if Letter in ['A'..'Z'] then
      Result := Result + Letter;
end;

// Zwraca 25 liter kwadratu, wiersz po wierszu.
function BuildSquare(const Key: string): string;
var
  Letter: Char;
begin
  Result := '';
  for Letter in NormalizeText(Key) + Alphabet do
    if Pos(Letter, Result) = 0 then
      Result := Result + Letter;
end;

function SplitPairs(const Letters: string): TStringArray;
var
  First, Second: Char;
  PairCount, I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Letters));
  PairCount := 0;
  I := 1;
  while I <= Length(Letters) do
  begin
    First := Letters[I];
    Inc(I);
    // Gdy tekst nie ma drugiej litery do pary, wstawiamy wypełniacz.
    if (I <= Length(Letters)) and (Letters[I] <> First) then
    begin
      Second := Letters[I];
      Inc(I);
    end
    else if First = 'X' then
      Second := 'Q'
    else
      Second := 'X';
    Result[PairCount] := First + Second;
    Inc(PairCount);
  end;
  SetLength(Result, PairCount);
end;

function SubstitutePair(const Square, Pair: string; Step: Integer): string;

  // Współrzędne wychodzące poza kwadrat zawijają się na jego początek.
  function GetLetter(Row, Column: Integer): Char;
  begin
    Result := Square[(Row mod Side) * Side + Column mod Side + 1];
  end;

var
  Index1, Index2, Row1, Row2, Column1, Column2: Integer;
begin
  Index1 := Pos(Pair[1], Square) - 1;
  Index2 := Pos(Pair[2], Square) - 1;
  Row1 := Index1 div Side;
  Row2 := Index2 div Side;
  Column1 := Index1 mod Side;
  Column2 := Index2 mod Side;
  if Row1 = Row2 then
    Result := GetLetter(Row1, Column1 + Step) + GetLetter(Row2, Column2 + Step)
  else if Column1 = Column2 then
    Result := GetLetter(Row1 + Step, Column1) + GetLetter(Row2 + Step, Column2)
  else
    Result := GetLetter(Row1, Column2) + GetLetter(Row2, Column1);
end;

function ApplyPlayfair(const S, Square: string; Step: Integer): TStringArray;
var
  I: Integer;
begin
  Result := SplitPairs(NormalizeText(S));
  for I := 0 to High(Result) do
    Result[I] := SubstitutePair(Square, Result[I], Step);
end;

var
  Line, Square: string;
  QueryCount, Step, I: Integer;
begin
  ReadLn(Line);
  Square := BuildSquare(Line);
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    if Line[1] = 'E' then
      Step := EncryptStep
    else
      Step := DecryptStep;
    WriteLn(string.Join(' ', ApplyPlayfair(Copy(Line, 2), Square, Step)));
  end;
end.
