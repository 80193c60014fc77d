' Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
' Wejście: n i q, potem n liczb oraz q par l r.
' Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Query
    Public L As Integer
    Public R As Integer
End Structure

' Zawartość okna: numery wartości od 0 do size - 1.
NotInheritable Class DistinctCounter
    Private ReadOnly counts As Integer()
    Private distinctCount As Integer

    Public Sub New(size As Integer)
        counts = New Integer(size - 1) {}
    End Sub

    Public Sub AddValue(value As Integer)
        counts(value) += 1
        If counts(value) = 1 Then
            distinctCount += 1
        End If
    End Sub

    Public Sub RemoveValue(value As Integer)
        counts(value) -= 1
        If counts(value) = 0 Then
            distinctCount -= 1
        End If
    End Sub

    Public Function GetDistinctCount() As Integer
        Return distinctCount
    End Function
End Class

Module Program
    Function RunMoAlgorithm(
        values As Integer(), queries As Query()
    ) As Integer()
        Dim ids = CompressValues(values)
        Dim counter As New DistinctCounter(ids.Length)
        Dim answers(queries.Length - 1) As Integer
        Dim left = 0
        Dim right = 0
        For Each index In OrderQueries(queries, ids.Length)
            Dim query As Query = queries(index)
            ' Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
            While left > query.L
                left -= 1
                counter.AddValue(ids(left))
            End While
            While right < query.R
                counter.AddValue(ids(right))
                right += 1
            End While
            While left < query.L
                counter.RemoveValue(ids(left))
                left += 1
            End While
            While right > query.R
                right -= 1
                counter.RemoveValue(ids(right))
            End While
            answers(index) = counter.GetDistinctCount()
        Next
        Return answers
    End Function

    ' Zwraca numery zapytań w kolejności ich obsługi.
    Function OrderQueries(
        queries As Query(), n As Integer
    ) As IEnumerable(Of Integer)
        Dim q = queries.Length
        Dim optimalSize = n / Math.Sqrt(Math.Max(1, q))
        Dim blockSize = Math.Max(1, CInt(Math.Floor(optimalSize)))
        Return From i In Enumerable.Range(0, q)
               Order By queries(i).L \ blockSize, queries(i).R
    End Function

    ' Zastępuje wartości numerami, które mogą być indeksami liczników.
    Function CompressValues(values As Integer()) As Integer()
        Dim idByValue As New Dictionary(Of Integer, Integer)
        For Each value In values
            idByValue.TryAdd(value, idByValue.Count)
        Next
        Return Array.ConvertAll(values, Function(value) idByValue(value))
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim q = Integer.Parse(tokens.Dequeue())
        Dim values(n - 1) As Integer
        For i = 0 To n - 1
            values(i) = Integer.Parse(tokens.Dequeue())
        Next
        Dim queries(q - 1) As Query
        For i = 0 To q - 1
            queries(i).L = Integer.Parse(tokens.Dequeue())
            queries(i).R = Integer.Parse(tokens.Dequeue())
        Next

        Dim answers = RunMoAlgorithm(values, queries)
        Console.WriteLine(String.Join(Environment.NewLine, answers))
    End Sub
End Module
