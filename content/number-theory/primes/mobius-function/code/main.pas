// Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
program Main;

{$mode objfpc}{$H+}

type
  TMobiusTable = array of Integer;

function ComputeMobius(N: Int64): Integer;
var
  P: Int64;
begin
  Result := 1;
  P := 2;
  while P * P <= N do
  begin
    if N mod P = 0 then
    begin
      N := N div P;
      if N mod P = 0 then
        Exit(0);
      Result := -Result;
    end;
    Inc(P);
  end;
  // Czynnik pierwszy, który został w N, też zmienia znak.
  if N > 1 then
    Result := -Result;
end;

function SieveMobius(Limit: Integer): TMobiusTable;
var
  D, J: Integer;
begin
  Result := nil;
  SetLength(Result, Limit + 1);
  Result[1] := 1;
  // Wartości dla dzielników liczby większej od 1 sumują się do zera.
  for D := 1 to Limit div 2 do
    for J := 2 to Limit div D do
      Result[J * D] := Result[J * D] - Result[D];
end;

function CountCoprimePairs(const Mobius: TMobiusTable; Limit: Integer): Int64;
var
  D: Integer;
  MultipleCount: Int64;
begin
  Result := 0;
  for D := 1 to Limit do
  begin
    // Każda para wielokrotności D wnosi do sumy Mobius[D].
    MultipleCount := Limit div D;
    Result := Result + Mobius[D] * Sqr(MultipleCount);
  end;
end;

var
  QueryCount, Limit, I: Integer;
  N: Int64;
  Mobius: TMobiusTable;
begin
  Read(QueryCount, Limit);
  for I := 1 to QueryCount do
  begin
    Read(N);
    if I > 1 then
      Write(' ');
    Write(ComputeMobius(N));
  end;
  WriteLn;

  Mobius := SieveMobius(Limit);
  for I := 1 to Limit - 1 do
    Write(Mobius[I], ' ');
  WriteLn(Mobius[Limit]);
  WriteLn(CountCoprimePairs(Mobius, Limit));
end.
