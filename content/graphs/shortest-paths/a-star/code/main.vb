' Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
' Wejście: wysokość i szerokość planszy, a potem jej wiersze.
' Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Const None As Integer = -1
    Const SwampCost As Integer = 3

    ReadOnly Directions As (Y As Integer, X As Integer)() = {
        (-1, 0), (0, -1), (0, 1), (1, 0)
    }

    ' Pole w wierszu y i kolumnie x ma numer y * Width + x.
    Class Board
        Public Property Height As Integer
        Public Property Width As Integer
        Public Property Cells As String
    End Class

    Class Route
        Public Property Cost As Integer
        Public Property Path As List(Of Integer)
    End Class

    ' Zwraca Nothing, gdy cel jest nieosiągalny.
    Function AStar(
        board As Board, source As Integer, target As Integer
    ) As Route
        Dim n As Integer = board.Cells.Length
        Dim costs = Enumerable.Repeat(Integer.MaxValue, n).ToArray()
        Dim previous = Enumerable.Repeat(None, n).ToArray()
        ' Priorytet to (f, h, pole): przy równych f wygrywa pole bliższe celu.
        Dim queue As New PriorityQueue(Of Integer, (Integer, Integer, Integer))
        costs(source) = 0
        Dim estimate As Integer = EstimateCost(board, source, target)
        queue.Enqueue(source, (estimate, estimate, source))
        Dim u As Integer
        Dim priority As (F As Integer, H As Integer, Cell As Integer)
        While queue.TryDequeue(u, priority)
            If u = target Then
                Dim path = RestorePath(previous, target)
                Return New Route With {.Cost = costs(u), .Path = path}
            End If
            ' Nieaktualny wpis: znamy już tańsze dojście do tego pola.
            If priority.F > costs(u) + priority.H Then
                Continue While
            End If
            For Each v As Integer In ListNeighbors(board, u)
                Dim weight As Integer = If(board.Cells(v) = "~"c, SwampCost, 1)
                If costs(u) + weight < costs(v) Then
                    costs(v) = costs(u) + weight
                    previous(v) = u
                    estimate = EstimateCost(board, v, target)
                    queue.Enqueue(v, (costs(v) + estimate, estimate, v))
                End If
            Next
        End While
        Return Nothing
    End Function

    ' Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
    Function EstimateCost(
        board As Board, cell As Integer, target As Integer
    ) As Integer
        Return Math.Abs(cell \ board.Width - target \ board.Width) +
            Math.Abs(cell Mod board.Width - target Mod board.Width)
    End Function

    Iterator Function ListNeighbors(
        board As Board, cell As Integer
    ) As IEnumerable(Of Integer)
        For Each direction In Directions
            Dim y As Integer = cell \ board.Width + direction.Y
            Dim x As Integer = cell Mod board.Width + direction.X
            Dim isInside As Boolean = y >= 0 AndAlso y < board.Height AndAlso
                x >= 0 AndAlso x < board.Width
            If isInside AndAlso board.Cells(y * board.Width + x) <> "#"c Then
                Yield y * board.Width + x
            End If
        Next
    End Function

    Function RestorePath(
        previous As Integer(), target As Integer
    ) As List(Of Integer)
        Dim path As New List(Of Integer) From {target}
        While previous(path.Last()) <> None
            path.Add(previous(path.Last()))
        End While
        path.Reverse()
        Return path
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim board As New Board With {
            .Height = Integer.Parse(tokens(0)),
            .Width = Integer.Parse(tokens(1)),
            .Cells = String.Concat(tokens.Skip(2))
        }
        Dim source As Integer = board.Cells.IndexOf("S"c)
        Dim target As Integer = board.Cells.IndexOf("M"c)

        Dim route As Route = AStar(board, source, target)

        If route Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.WriteLine(route.Cost)
        For Each cell As Integer In route.Path
            Console.WriteLine($"{cell \ board.Width} {cell Mod board.Width}")
        Next
    End Sub
End Module
