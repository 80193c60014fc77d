// Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
// Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
// Wyjście: dla każdej pary minimum przedziału [l, r).
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TValues = array of Integer;
  // Poziom K zawiera minima wszystkich odcinków długości 2^K.
  TSparseTable = array of TValues;

function CreateTable(const Values: TValues): TSparseTable;
var
  K, Half, I: Integer;
begin
  Result := nil;
  SetLength(Result, 1);
  Result[0] := Copy(Values);
  Half := 1;
  while 2 * Half <= Length(Values) do
  begin
    K := Length(Result);
    SetLength(Result, K + 1);
    SetLength(Result[K], Length(Values) - 2 * Half + 1);
    for I := 0 to High(Result[K]) do
      Result[K][I] := Min(Result[K - 1][I], Result[K - 1][I + Half]);
    Half := 2 * Half;
  end;
end;

// Przedział [Start, Stop) nie może być pusty.
function GetMinimum(const Table: TSparseTable; Start, Stop: Integer): Integer;
var
  K: Integer;
begin
  // BsrDWord podaje numer najstarszego ustawionego bitu.
  K := BsrDWord(Stop - Start);
  // Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
  Result := Min(Table[K][Start], Table[K][Stop - (1 shl K)]);
end;

var
  Values: TValues;
  Table: TSparseTable;
  N, Q, I, Start, Stop: Integer;
begin
  Read(N, Q);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);

  Table := CreateTable(Values);
  for I := 1 to Q do
  begin
    Read(Start, Stop);
    WriteLn(GetMinimum(Table, Start, Stop));
  end;
end.
