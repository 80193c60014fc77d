' Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
' Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
' Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

NotInheritable Class Hungarian
    Private Const None As Integer = -1

    Private ReadOnly u As Long() ' Potencjały wierszy.
    Private ReadOnly v As Long() ' Potencjały kolumn.
    Private ReadOnly columnOfRow As Integer()
    Private ReadOnly rowOfColumn As Integer()
    Private ReadOnly previousRows As Integer()

    Public Sub New(costs As Long(,))
        Dim n As Integer = costs.GetLength(0)
        Dim m As Integer = costs.GetLength(1)
        ReDim u(n - 1)
        ReDim v(m - 1)
        ReDim previousRows(m - 1)
        columnOfRow = Enumerable.Repeat(None, n).ToArray()
        rowOfColumn = Enumerable.Repeat(None, m).ToArray()
        For row As Integer = 0 To n - 1
            AugmentMatching(FindFreeColumn(costs, row))
        Next
    End Sub

    ' Kolumny przydzielone kolejnym wierszom.
    Public ReadOnly Property Columns As IReadOnlyList(Of Integer)
        Get
            Return columnOfRow
        End Get
    End Property

    Private Function FindFreeColumn(
        costs As Long(,), startRow As Integer
    ) As Integer
        ' Zapas: najmniejszy koszt zredukowany w odwiedzonych wierszach.
        Dim slack = Enumerable.Repeat(Long.MaxValue, v.Length).ToArray()
        Dim unvisitedColumns = Enumerable.Range(0, v.Length).ToList()
        Dim visitedColumns As New List(Of Integer)
        Dim row As Integer = startRow
        Do
            For Each j As Integer In unvisitedColumns
                Dim reducedCost As Long = costs(row, j) - u(row) - v(j)
                If reducedCost < slack(j) Then
                    slack(j) = reducedCost
                    previousRows(j) = row
                End If
            Next
            Dim column As Integer = unvisitedColumns.MinBy(Function(j) slack(j))
            ' Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
            Dim delta As Long = slack(column)
            u(startRow) += delta
            For Each j As Integer In visitedColumns
                u(rowOfColumn(j)) += delta
                v(j) -= delta
            Next
            For Each j As Integer In unvisitedColumns
                slack(j) -= delta
            Next
            unvisitedColumns.Remove(column)
            visitedColumns.Add(column)
            row = rowOfColumn(column)
        Loop Until row = None
        Return visitedColumns.Last()
    End Function

    ' Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
    Private Sub AugmentMatching(column As Integer)
        While column <> None
            Dim row As Integer = previousRows(column)
            Dim releasedColumn As Integer = columnOfRow(row)
            columnOfRow(row) = column
            rowOfColumn(column) = row
            column = releasedColumn
        End While
    End Sub
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim costs(n - 1, m - 1) As Long
        For i As Integer = 0 To n - 1
            For j As Integer = 0 To m - 1
                costs(i, j) = Long.Parse(tokens.Dequeue())
            Next
        Next

        Dim columns = New Hungarian(costs).Columns

        Dim totalCost As Long = 0
        For i As Integer = 0 To n - 1
            totalCost += costs(i, columns(i))
        Next
        Console.WriteLine(totalCost)
        Console.WriteLine(String.Join(" ", columns))
    End Sub
End Module
