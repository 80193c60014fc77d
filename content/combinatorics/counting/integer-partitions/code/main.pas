// Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
// Wejście: liczba n od 0 do 405.
// Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  MaxListedN = 20;

type
  TPartition = array of Integer;

function CountPartitions(N: Integer): Int64;
var
  Ways: array of Int64;
  Part, Total: Integer;
begin
  Ways := nil;
  SetLength(Ways, N + 1);
  Ways[0] := 1;
  for Part := 1 to N do
    // Sumy rosną, więc składnik Part może wystąpić wiele razy.
    for Total := Part to N do
      Inc(Ways[Total], Ways[Total - Part]);
  Result := Ways[N];
end;

// Zamienia niepusty podział w następny. Dla samych jedynek zwraca fałsz.
function AdvancePartition(var Parts: TPartition): Boolean;
var
  Index, MaxPart, Remaining, I: Integer;
begin
  if Parts[0] = 1 then
    Exit(False);
  Index := High(Parts);
  while Parts[Index] = 1 do
    Dec(Index);
  // Znaleziony składnik i jedynki za nim rozkładamy od nowa.
  MaxPart := Parts[Index] - 1;
  Remaining := Parts[Index] + (High(Parts) - Index);
  SetLength(Parts, Index + Ceil(Remaining / MaxPart));
  for I := Index to High(Parts) do
  begin
    Parts[I] := Min(MaxPart, Remaining);
    Dec(Remaining, Parts[I]);
  end;
  Result := True;
end;

procedure PrintPartition(const Parts: TPartition);
var
  I: Integer;
begin
  Write(Parts[0]);
  for I := 1 to High(Parts) do
    Write(' ', Parts[I]);
  WriteLn;
end;

var
  N: Integer;
  Parts: TPartition;
begin
  Read(N);
  WriteLn(CountPartitions(N));
  if InRange(N, 1, MaxListedN) then
  begin
    Parts := TPartition.Create(N);
    repeat
      PrintPartition(Parts);
    until not AdvancePartition(Parts);
  end;
end.
