// Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
// Wejście: stopień n i bok początkowego trójkąta.
// Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
program Main;

{$mode objfpc}{$H+}

type
  TVertexHandler = procedure(X, Y: Double);
  TTurtle = record
    X, Y: Double;
    // Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
    Heading: Integer;
    OnVertex: TVertexHandler;
  end;

// Zgłasza początek kroku, dzięki czemu każdy wierzchołek pojawia się raz.
procedure MoveForward(var Turtle: TTurtle; Distance: Double);
var
  Radians: Double;
begin
  Turtle.OnVertex(Turtle.X, Turtle.Y);
  Radians := Turtle.Heading * Pi / 180;
  Turtle.X := Turtle.X + Distance * Cos(Radians);
  Turtle.Y := Turtle.Y + Distance * Sin(Radians);
end;

// Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
procedure TraceKochCurve(var Turtle: TTurtle; N: Integer; Distance: Double);
begin
  if N = 0 then
    MoveForward(Turtle, Distance)
  else
  begin
    TraceKochCurve(Turtle, N - 1, Distance / 3);
    Inc(Turtle.Heading, 60);
    TraceKochCurve(Turtle, N - 1, Distance / 3);
    Dec(Turtle.Heading, 120);
    TraceKochCurve(Turtle, N - 1, Distance / 3);
    Inc(Turtle.Heading, 60);
    TraceKochCurve(Turtle, N - 1, Distance / 3);
  end;
end;

procedure TraceKochSnowflake(N: Integer; Side: Double;
  OnVertex: TVertexHandler);
var
  Turtle: TTurtle;
  I: Integer;
begin
  Turtle := Default(TTurtle);
  Turtle.OnVertex := OnVertex;
  for I := 1 to 3 do
  begin
    TraceKochCurve(Turtle, N, Side);
    Dec(Turtle.Heading, 120);
  end;
end;

procedure PrintVertex(X, Y: Double);
begin
  WriteLn(X:0:4, ' ', Y:0:4);
end;

var
  N: Integer;
  Side: Double;
begin
  Read(N, Side);
  TraceKochSnowflake(N, Side, @PrintVertex);
end.
