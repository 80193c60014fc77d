' Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
' Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
' Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Entry
    Public Row As Integer
    Public Column As Integer
    Public Value As Long
End Structure

Class SparseMatrix
    ' Wiersz i zajmuje indeksy od RowStarts(i) do RowStarts(i + 1) - 1.
    Public ReadOnly Property RowStarts As Integer()
    Public ReadOnly Property Columns As New List(Of Integer)
    Public ReadOnly Property Values As New List(Of Long)

    Public Sub New(rowCount As Integer, entries As IEnumerable(Of Entry))
        RowStarts = New Integer(rowCount) {}
        ' Wpisy dotyczące tej samej komórki tworzą jedną grupę.
        Dim cells = From entry In entries
                    Group By entry.Row, entry.Column
                    Into Value = Sum(entry.Value)
                    Where Value <> 0
                    Order By Row, Column
        For Each cell In cells
            Columns.Add(cell.Column)
            Values.Add(cell.Value)
            RowStarts(cell.Row + 1) += 1
        Next
        ' Sumy prefiksowe zamieniają długości wierszy na ich początki.
        For row As Integer = 0 To rowCount - 1
            RowStarts(row + 1) += RowStarts(row)
        Next
    End Sub

    Public Function GetValue(row As Integer, column As Integer) As Long
        Dim k As Integer = FindIndex(row, column)
        Return If(k >= 0, Values(k), 0)
    End Function

    ' Wpisanie zera usuwa element z tablic.
    Public Sub SetValue(row As Integer, column As Integer, value As Long)
        Dim k As Integer = FindIndex(row, column)
        Dim isStored As Boolean = k >= 0
        If isStored AndAlso value <> 0 Then
            Values(k) = value
        ElseIf isStored Then
            Columns.RemoveAt(k)
            Values.RemoveAt(k)
            ShiftRowsAfter(row, -1)
        ElseIf value <> 0 Then
            Columns.Insert(Not k, column)
            Values.Insert(Not k, value)
            ShiftRowsAfter(row, 1)
        End If
    End Sub

    Public Function MultiplyVector(x As Long()) As Long()
        Dim rowCount As Integer = RowStarts.Length - 1
        Dim product(rowCount - 1) As Long
        For row As Integer = 0 To rowCount - 1
            For k As Integer = RowStarts(row) To RowStarts(row + 1) - 1
                product(row) += Values(k) * x(Columns(k))
            Next
        Next
        Return product
    End Function

    ' Ujemny wynik k oznacza brak elementu; jego miejsce to indeks Not k.
    Private Function FindIndex(row As Integer, column As Integer) As Integer
        Dim start As Integer = RowStarts(row)
        Dim length As Integer = RowStarts(row + 1) - start
        Return Columns.BinarySearch(start, length, column, Nothing)
    End Function

    Private Sub ShiftRowsAfter(row As Integer, offset As Integer)
        For i As Integer = row + 1 To RowStarts.Length - 1
            RowStarts(i) += offset
        Next
    End Sub
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim rowCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim columnCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim entryCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim entries(entryCount - 1) As Entry
        For k As Integer = 0 To entryCount - 1
            entries(k).Row = Integer.Parse(tokens.Dequeue())
            entries(k).Column = Integer.Parse(tokens.Dequeue())
            entries(k).Value = Long.Parse(tokens.Dequeue())
        Next
        Dim matrix As New SparseMatrix(rowCount, entries)
        Dim updateCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To updateCount
            Dim row As Integer = Integer.Parse(tokens.Dequeue())
            Dim column As Integer = Integer.Parse(tokens.Dequeue())
            matrix.SetValue(row, column, Long.Parse(tokens.Dequeue()))
        Next
        Dim x(columnCount - 1) As Long
        For column As Integer = 0 To columnCount - 1
            x(column) = Long.Parse(tokens.Dequeue())
        Next
        Console.WriteLine(String.Join(" ", matrix.RowStarts))
        Console.WriteLine(String.Join(" ", matrix.Columns))
        Console.WriteLine(String.Join(" ", matrix.Values))
        Console.WriteLine(String.Join(" ", matrix.MultiplyVector(x)))
        Dim queryCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To queryCount
            Dim row As Integer = Integer.Parse(tokens.Dequeue())
            Dim column As Integer = Integer.Parse(tokens.Dequeue())
            Console.WriteLine(matrix.GetValue(row, column))
        Next
    End Sub
End Module
