// Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
// Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Unreached = -1;

type
  TEdge = record
    Target: Integer;
    Residual: Int64;
  end;

  TDinic = class
  private
    FAdjacency: array of array of Integer;
    // Krawędź E i przeciwna do niej E xor 1 zajmują sąsiednie pozycje.
    FEdges: array of TEdge;
    FEdgeCount: Integer;
    FLevels, FCurrent: array of Integer;
    procedure AddResidualEdge(U, V: Integer; Residual: Int64);
    function AssignLevels(Source, Sink: Integer): Boolean;
    function PushFlow(U, Sink: Integer; Limit: Int64): Int64;
  public
    constructor Create(VertexCount: Integer);
    procedure AddEdge(U, V: Integer; Capacity: Int64);
    function FindMaxFlow(Source, Sink: Integer): Int64;
    function GetFlow(EdgeIndex: Integer): Int64;
  end;

constructor TDinic.Create(VertexCount: Integer);
begin
  SetLength(FAdjacency, VertexCount);
  SetLength(FLevels, VertexCount);
  SetLength(FCurrent, VertexCount);
end;

procedure TDinic.AddResidualEdge(U, V: Integer; Residual: Int64);
begin
  if FEdgeCount = Length(FEdges) then
    SetLength(FEdges, 2 * FEdgeCount + 2);
  FEdges[FEdgeCount].Target := V;
  FEdges[FEdgeCount].Residual := Residual;
  Insert(FEdgeCount, FAdjacency[U], Length(FAdjacency[U]));
  Inc(FEdgeCount);
end;

procedure TDinic.AddEdge(U, V: Integer; Capacity: Int64);
begin
  AddResidualEdge(U, V, Capacity);
  AddResidualEdge(V, U, 0);
end;

function TDinic.AssignLevels(Source, Sink: Integer): Boolean;
var
  Queue: array of Integer;
  Head, Tail, E, U, V: Integer;
begin
  for V := 0 to High(FLevels) do
    FLevels[V] := Unreached;
  FLevels[Source] := 0;
  SetLength(Queue, Length(FLevels));
  Queue[0] := Source;
  Head := 0;
  Tail := 1;
  while Head < Tail do
  begin
    U := Queue[Head];
    Inc(Head);
    for E in FAdjacency[U] do
    begin
      V := FEdges[E].Target;
      if (FLevels[V] = Unreached) and (FEdges[E].Residual > 0) then
      begin
        FLevels[V] := FLevels[U] + 1;
        Queue[Tail] := V;
        Inc(Tail);
      end;
    end;
  end;
  Result := FLevels[Sink] > 0;
end;

// Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma.
function TDinic.PushFlow(U, Sink: Integer; Limit: Int64): Int64;
var
  E, V: Integer;
  Amount: Int64;
begin
  if U = Sink then
    Exit(Limit);
  while FCurrent[U] < Length(FAdjacency[U]) do
  begin
    E := FAdjacency[U][FCurrent[U]];
    V := FEdges[E].Target;
    if (FEdges[E].Residual > 0) and (FLevels[V] = FLevels[U] + 1) then
    begin
      Amount := PushFlow(V, Sink, Min(Limit, FEdges[E].Residual));
      if Amount > 0 then
      begin
        Dec(FEdges[E].Residual, Amount);
        Inc(FEdges[E xor 1].Residual, Amount);
        Exit(Amount);
      end;
    end;
    // Ta krawędź nie przyda się już do końca fazy.
    Inc(FCurrent[U]);
  end;
  Result := 0;
end;

function TDinic.FindMaxFlow(Source, Sink: Integer): Int64;
var
  V: Integer;
  Amount: Int64;
begin
  Result := 0;
  while AssignLevels(Source, Sink) do
  begin
    for V := 0 to High(FCurrent) do
      FCurrent[V] := 0;
    repeat
      Amount := PushFlow(Source, Sink, High(Int64));
      Inc(Result, Amount);
    until Amount = 0;
  end;
end;

// Przepływ na krawędzi to zapas jej krawędzi wstecznej.
function TDinic.GetFlow(EdgeIndex: Integer): Int64;
begin
  Result := FEdges[2 * EdgeIndex + 1].Residual;
end;

var
  Network: TDinic;
  N, M, Source, Sink, I, U, V: Integer;
  Capacity: Int64;
begin
  Read(N, M, Source, Sink);
  Network := TDinic.Create(N);
  try
    for I := 1 to M do
    begin
      Read(U, V, Capacity);
      Network.AddEdge(U, V, Capacity);
    end;

    WriteLn(Network.FindMaxFlow(Source, Sink));
    for I := 0 to M - 1 do
    begin
      if I > 0 then
        Write(' ');
      Write(Network.GetFlow(I));
    end;
    WriteLn;
  finally
    Network.Free;
  end;
end.
