// Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
// Wejście: n i tolerancja, a potem n kolejnych punktów x y.
// Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TPoint = record
    X, Y: Int64;
  end;
  TRange = record
    First, Last: Integer;
  end;
  TPoints = array of TPoint;
  TRanges = array of TRange;
  TIndexes = array of Integer;

function ComputeSquaredDistance(const A, B: TPoint): Int64;
begin
  Result := Sqr(B.X - A.X) + Sqr(B.Y - A.Y);
end;

function ComputeScale(const A, B: TPoint): Int64;
begin
  // Skala zastępuje dzielenie. Musi być dodatnia także dla A = B.
  Result := Max(ComputeSquaredDistance(A, B), 1);
end;

// Zwraca kwadrat odległości P od odcinka AB pomnożony przez skalę.
function ComputeError(const A, B, P: TPoint): Int64;
var
  Scale, Dot: Int64;
begin
  Scale := ComputeScale(A, B);
  // Iloczyn skalarny mówi, czy rzut P wypada poza odcinkiem.
  Dot := (B.X - A.X) * (P.X - A.X) + (B.Y - A.Y) * (P.Y - A.Y);
  if Dot <= 0 then
    Result := ComputeSquaredDistance(A, P) * Scale
  else if Dot >= Scale then
    Result := ComputeSquaredDistance(B, P) * Scale
  else
    Result := Sqr((B.X - A.X) * (P.Y - A.Y) - (B.Y - A.Y) * (P.X - A.X));
end;

procedure PushRange(var Stack: TRanges; First, Last: Integer);
begin
  SetLength(Stack, Length(Stack) + 1);
  Stack[High(Stack)].First := First;
  Stack[High(Stack)].Last := Last;
end;

function DouglasPeucker(const Points: TPoints; Tolerance: Int64): TIndexes;
var
  IsKept: array of Boolean = nil;
  Stack: TRanges = nil;
  Range: TRange;
  A, B: TPoint;
  Error, MaxError: Int64;
  Farthest, I: Integer;
begin
  SetLength(IsKept, Length(Points));
  PushRange(Stack, 0, High(Points));
  while Length(Stack) > 0 do
  begin
    Range := Stack[High(Stack)];
    SetLength(Stack, Length(Stack) - 1);
    if Range.Last - Range.First < 2 then
      Continue;
    A := Points[Range.First];
    B := Points[Range.Last];
    Farthest := Range.First;
    MaxError := 0;
    for I := Range.First + 1 to Range.Last - 1 do
    begin
      Error := ComputeError(A, B, Points[I]);
      if Error > MaxError then
      begin
        MaxError := Error;
        Farthest := I;
      end;
    end;
    if MaxError > Sqr(Tolerance) * ComputeScale(A, B) then
    begin
      IsKept[Farthest] := True;
      PushRange(Stack, Farthest, Range.Last);
      PushRange(Stack, Range.First, Farthest);
    end;
  end;
  Result := nil;
  for I := 0 to High(Points) do
    if (I = 0) or (I = High(Points)) or IsKept[I] then
      Insert(I, Result, Length(Result));
end;

var
  Points: TPoints;
  Indexes: TIndexes;
  N, Tolerance, I: Integer;
begin
  Read(N, Tolerance);
  SetLength(Points, N);
  for I := 0 to N - 1 do
    Read(Points[I].X, Points[I].Y);
  Indexes := DouglasPeucker(Points, Tolerance);
  WriteLn(Length(Indexes));
  for I := 0 to High(Indexes) do
  begin
    if I > 0 then
      Write(' ');
    Write(Indexes[I]);
  end;
  WriteLn;
end.
