// Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
// Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
// Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = array of Double;
  TPoints = array of TPoint;
  TIntegers = array of Integer;
  TClustering = record
    Cost: Double;
    Assignment: TIntegers;
    Centers: TPoints;
  end;

function ComputeSquaredDistance(const A, B: TPoint): Double;
var
  Axis: Integer;
begin
  Result := 0;
  for Axis := 0 to High(A) do
    Result := Result + Sqr(A[Axis] - B[Axis]);
end;

// Przy remisie wybiera środek o mniejszym numerze.
function FindNearestCenter(const Point: TPoint;
  const Centers: TPoints): Integer;
var
  J: Integer;
begin
  Result := 0;
  for J := 1 to High(Centers) do
    if ComputeSquaredDistance(Point, Centers[J]) <
      ComputeSquaredDistance(Point, Centers[Result]) then
      Result := J;
end;

// Zwraca prawdę, jeśli choć jeden punkt zmienił skupienie.
function AssignPoints(const Points, Centers: TPoints;
  var Assignment: TIntegers): Boolean;
var
  I, Nearest: Integer;
begin
  Result := False;
  for I := 0 to High(Points) do
  begin
    Nearest := FindNearestCenter(Points[I], Centers);
    if Nearest <> Assignment[I] then
      Result := True;
    Assignment[I] := Nearest;
  end;
end;

procedure MoveCenters(const Points: TPoints; const Assignment: TIntegers;
  var Centers: TPoints);
var
  Sums: TPoints = nil;
  Sizes: TIntegers = nil;
  I, J, Axis: Integer;
begin
  SetLength(Sums, Length(Centers), Length(Points[0]));
  SetLength(Sizes, Length(Centers));
  for I := 0 to High(Points) do
  begin
    J := Assignment[I];
    Inc(Sizes[J]);
    for Axis := 0 to High(Points[I]) do
      Sums[J, Axis] := Sums[J, Axis] + Points[I, Axis];
  end;
  // Puste skupienie nie ma średniej, więc jego środek zostaje.
  for J := 0 to High(Centers) do
    if Sizes[J] > 0 then
      for Axis := 0 to High(Centers[J]) do
        Centers[J, Axis] := Sums[J, Axis] / Sizes[J];
end;

function RunKMeans(const Points, InitialCenters: TPoints): TClustering;
var
  I: Integer;
begin
  Result := Default(TClustering);
  SetLength(Result.Centers, Length(InitialCenters));
  for I := 0 to High(InitialCenters) do
    Result.Centers[I] := Copy(InitialCenters[I]);
  SetLength(Result.Assignment, Length(Points));
  for I := 0 to High(Points) do
    Result.Assignment[I] := -1;

  while AssignPoints(Points, Result.Centers, Result.Assignment) do
    MoveCenters(Points, Result.Assignment, Result.Centers);

  for I := 0 to High(Points) do
    Result.Cost := Result.Cost +
      ComputeSquaredDistance(Points[I], Result.Centers[Result.Assignment[I]]);
end;

function ReadPoints(Count, Dimension: Integer): TPoints;
var
  I, Axis: Integer;
begin
  Result := nil;
  SetLength(Result, Count, Dimension);
  for I := 0 to Count - 1 do
    for Axis := 0 to Dimension - 1 do
      Read(Result[I, Axis]);
end;

var
  Points, Centers: TPoints;
  Center: TPoint;
  Clustering: TClustering;
  Count, Dimension, K, I: Integer;
begin
  Read(Count, Dimension, K);
  Points := ReadPoints(Count, Dimension);
  Centers := ReadPoints(K, Dimension);

  Clustering := RunKMeans(Points, Centers);

  WriteLn(Clustering.Cost:0:4);
  for I := 0 to Count - 2 do
    Write(Clustering.Assignment[I], ' ');
  WriteLn(Clustering.Assignment[Count - 1]);
  for Center in Clustering.Centers do
  begin
    for I := 0 to Dimension - 2 do
      Write(Center[I]:0:4, ' ');
    WriteLn(Center[Dimension - 1]:0:4);
  end;
end.
