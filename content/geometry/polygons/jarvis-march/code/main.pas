// Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Int64;
  end;
  TPoints = array of TPoint;

function ComputeSquaredDistance(const P, Q: TPoint): Int64;
begin
  Result := Sqr(Q.X - P.X) + Sqr(Q.Y - P.Y);
end;

// Czy z punktu P widać R na prawo od Q albo dokładnie za Q?
function IsBetterCandidate(const P, Q, R: TPoint): Boolean;
var
  Turn: Int64;
begin
  Turn := (Q.X - P.X) * (R.Y - P.Y) - (Q.Y - P.Y) * (R.X - P.X);
  if Turn <> 0 then
    Result := Turn < 0
  else
    Result := ComputeSquaredDistance(P, R) > ComputeSquaredDistance(P, Q);
end;

function FindNextVertex(const Points: TPoints; Current: TPoint): TPoint;
var
  Point: TPoint;
begin
  // Tego kandydata pokona pierwszy punkt różny od Current.
  Result := Current;
  for Point in Points do
    if IsBetterCandidate(Current, Result, Point) then
      Result := Point;
end;

function JarvisMarch(const Points: TPoints): TPoints;
var
  Start, Current, Point: TPoint;
begin
  // Remis rozstrzyga X, bo do punktu ze środka boku nigdy byśmy nie wrócili.
  Start := Points[0];
  for Point in Points do
    if (Point.Y < Start.Y) or
      ((Point.Y = Start.Y) and (Point.X < Start.X)) then
      Start := Point;

  Result := nil;
  Current := Start;
  repeat
    Insert(Current, Result, Length(Result));
    Current := FindNextVertex(Points, Current);
  until (Current.X = Start.X) and (Current.Y = Start.Y);
end;

var
  Points, Hull: TPoints;
  Vertex: TPoint;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Points, Count);
  for I := 0 to Count - 1 do
    Read(Points[I].X, Points[I].Y);

  Hull := JarvisMarch(Points);

  WriteLn(Length(Hull));
  for Vertex in Hull do
    WriteLn(Vertex.X, ' ', Vertex.Y);
end.
