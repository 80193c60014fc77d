// Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
// Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
// Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  None = -1;

type
  TIndexes = array of Integer;
  TEdge = record
    Target: Integer;
    Residual, Cost: Int64;
  end;
  TFlow = record
    Value, Cost: Int64;
  end;

  TMinCostFlow = class
  private
    FAdjacency: array of TIndexes;
    FEdges: array of TEdge;
    FEdgeCount: Integer;
    procedure AddResidualEdge(U, V: Integer; Residual, Cost: Int64);
    function FindPath(Source, Sink: Integer): TIndexes;
  public
    constructor Create(VertexCount: Integer);
    procedure AddEdge(U, V: Integer; Capacity, Cost: Int64);
    function SendFlow(Source, Sink: Integer; Limit: Int64): TFlow;
    function GetFlow(EdgeIndex: Integer): Int64;
  end;

constructor TMinCostFlow.Create(VertexCount: Integer);
begin
  SetLength(FAdjacency, VertexCount);
end;

procedure TMinCostFlow.AddResidualEdge(U, V: Integer; Residual, Cost: Int64);
begin
  if FEdgeCount = Length(FEdges) then
    SetLength(FEdges, 2 * FEdgeCount + 2);
  FEdges[FEdgeCount].Target := V;
  FEdges[FEdgeCount].Residual := Residual;
  FEdges[FEdgeCount].Cost := Cost;
  Insert(FEdgeCount, FAdjacency[U], Length(FAdjacency[U]));
  Inc(FEdgeCount);
end;

procedure TMinCostFlow.AddEdge(U, V: Integer; Capacity, Cost: Int64);
begin
  AddResidualEdge(U, V, Capacity, Cost);
  // Krawędź wsteczna do E ma numer E xor 1 i zwraca poniesiony koszt.
  AddResidualEdge(V, U, 0, -Cost);
end;

// Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką.
function TMinCostFlow.FindPath(Source, Sink: Integer): TIndexes;
var
  Distances: array of Int64;
  IsQueued: array of Boolean;
  ParentEdges, Queue: TIndexes;
  N, Head, Size, E, U, V: Integer;
  Candidate: Int64;
begin
  N := Length(FAdjacency);
  SetLength(Distances, N);
  SetLength(IsQueued, N);
  SetLength(ParentEdges, N);
  for V := 0 to N - 1 do
  begin
    Distances[V] := High(Int64);
    ParentEdges[V] := None;
  end;
  Distances[Source] := 0;
  // Bufor cykliczny: żaden wierzchołek nie czeka w nim dwa razy naraz.
  SetLength(Queue, N);
  Queue[0] := Source;
  Head := 0;
  Size := 1;
  while Size > 0 do
  begin
    U := Queue[Head];
    Head := (Head + 1) mod N;
    Dec(Size);
    IsQueued[U] := False;
    for E in FAdjacency[U] do
    begin
      V := FEdges[E].Target;
      Candidate := Distances[U] + FEdges[E].Cost;
      if (FEdges[E].Residual > 0) and (Candidate < Distances[V]) then
      begin
        Distances[V] := Candidate;
        ParentEdges[V] := E;
        if not IsQueued[V] then
        begin
          IsQueued[V] := True;
          Queue[(Head + Size) mod N] := V;
          Inc(Size);
        end;
      end;
    end;
  end;

  Result := nil;
  E := ParentEdges[Sink];
  while E <> None do
  begin
    Insert(E, Result, Length(Result));
    E := ParentEdges[FEdges[E xor 1].Target];
  end;
end;

function TMinCostFlow.SendFlow(Source, Sink: Integer; Limit: Int64): TFlow;
var
  Path: TIndexes;
  E: Integer;
  Amount: Int64;
begin
  Result := Default(TFlow);
  while Result.Value < Limit do
  begin
    Path := FindPath(Source, Sink);
    if Length(Path) = 0 then
      Break;
    Amount := Limit - Result.Value;
    for E in Path do
      Amount := Min(Amount, FEdges[E].Residual);
    for E in Path do
    begin
      Dec(FEdges[E].Residual, Amount);
      Inc(FEdges[E xor 1].Residual, Amount);
      Inc(Result.Cost, Amount * FEdges[E].Cost);
    end;
    Inc(Result.Value, Amount);
  end;
end;

function TMinCostFlow.GetFlow(EdgeIndex: Integer): Int64;
begin
  Result := FEdges[2 * EdgeIndex + 1].Residual;
end;

var
  Network: TMinCostFlow;
  Flow: TFlow;
  N, M, Source, Sink, I, U, V: Integer;
  Limit, Capacity, Cost: Int64;
begin
  Read(N, M, Source, Sink, Limit);
  Network := TMinCostFlow.Create(N);
  try
    for I := 1 to M do
    begin
      Read(U, V, Capacity, Cost);
      Network.AddEdge(U, V, Capacity, Cost);
    end;

    Flow := Network.SendFlow(Source, Sink, Limit);

    WriteLn(Flow.Value, ' ', Flow.Cost);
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
