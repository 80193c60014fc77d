// Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
program Main;

{$mode objfpc}{$H+}

uses
  Types;

// Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
// Znaki napisu mają w Pascalu indeksy od 1, a komórki Prefix od 0.
function AdvanceMatch(const Pattern: string; const Prefix: TIntegerDynArray;
  Matched: Integer; Symbol: Char): Integer;
begin
  // Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
  while (Matched > 0) and (Pattern[Matched + 1] <> Symbol) do
    Matched := Prefix[Matched - 1];
  if Pattern[Matched + 1] = Symbol then
    Inc(Matched);
  Result := Matched;
end;

function ComputePrefixFunction(const Pattern: string): TIntegerDynArray;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Pattern));
  for I := 1 to High(Result) do
    Result[I] := AdvanceMatch(Pattern, Result, Result[I - 1], Pattern[I + 1]);
end;

function SearchKmp(const Text, Pattern: string): TIntegerDynArray;
var
  Prefix: TIntegerDynArray;
  Matched, Count, I: Integer;
begin
  Prefix := ComputePrefixFunction(Pattern);
  Result := nil;
  SetLength(Result, Length(Text));
  Count := 0;
  Matched := 0;
  for I := 1 to Length(Text) do
  begin
    Matched := AdvanceMatch(Pattern, Prefix, Matched, Text[I]);
    if Matched = Length(Pattern) then
    begin
      Result[Count] := I - Matched;
      Inc(Count);
      // Koniec tego wystąpienia może być początkiem następnego.
      Matched := Prefix[Matched - 1];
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

  Positions := SearchKmp(Text, Pattern);

  WriteLn(Length(Positions));
  for I := 0 to High(Positions) do
  begin
    if I > 0 then
      Write(' ');
    Write(Positions[I]);
  end;
  WriteLn;
end.
