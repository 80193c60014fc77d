// Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
// Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
program Main;

{$mode objfpc}{$H+}

uses
  Types;

const
  Wildcard = '?';

type
  // Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
  // Bity liczymy od 0, a znaki napisu mają w Pascalu indeksy od 1.
  TMasks = array[Char] of QWord;

function BuildMasks(const Pattern: string): TMasks;
var
  WildcardMask: QWord;
  Symbol: Char;
  J: Integer;
begin
  WildcardMask := 0;
  for J := 1 to Length(Pattern) do
    if Pattern[J] = Wildcard then
      WildcardMask := WildcardMask or (QWord(1) shl (J - 1));
  for Symbol := Low(Char) to High(Char) do
    Result[Symbol] := WildcardMask;
  for J := 1 to Length(Pattern) do
    Result[Pattern[J]] := Result[Pattern[J]] or (QWord(1) shl (J - 1));
end;

function SearchShiftAnd(const Text, Pattern: string): TIntegerDynArray;
var
  Masks: TMasks;
  MatchBit, State: QWord;
  Count, I: Integer;
begin
  Masks := BuildMasks(Pattern);
  MatchBit := QWord(1) shl (Length(Pattern) - 1);
  Result := nil;
  SetLength(Result, Length(Text));
  Count := 0;
  // Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
  State := 0;
  for I := 1 to Length(Text) do
  begin
    State := ((State shl 1) or 1) and Masks[Text[I]];
    if (State and MatchBit) <> 0 then
    begin
      Result[Count] := I - Length(Pattern);
      Inc(Count);
    end;
  end;
  SetLength(Result, Count);
end;

var
  Text, Pattern: string;
  Positions: TIntegerDynArray;
  I: Integer;
begin
  ReadLn(Text);
  ReadLn(Pattern);

  Positions := SearchShiftAnd(Text, Pattern);

  WriteLn(Length(Positions));
  for I := 0 to High(Positions) do
  begin
    if I > 0 then
      Write(' ');
    Write(Positions[I]);
  end;
  WriteLn;
end.
