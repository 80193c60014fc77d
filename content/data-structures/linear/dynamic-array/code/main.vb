' Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
' Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
' Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
Option Strict On

Imports System
Imports System.Linq

Class DynamicArray(Of T)
    Private _items(0) As T
    Private _size As Integer

    Public ReadOnly Property Size As Integer
        Get
            Return _size
        End Get
    End Property

    Public ReadOnly Property Capacity As Integer
        Get
            Return _items.Length
        End Get
    End Property

    Default Public Property Item(index As Integer) As T
        Get
            CheckIndex(index, _size - 1)
            Return _items(index)
        End Get
        Set(value As T)
            CheckIndex(index, _size - 1)
            _items(index) = value
        End Set
    End Property

    Public Sub Append(value As T)
        Insert(_size, value)
    End Sub

    Public Sub Insert(index As Integer, value As T)
        CheckIndex(index, _size)
        If _size = Capacity Then
            ' ReDim Preserve tworzy nowy blok i kopiuje do niego elementy.
            ReDim Preserve _items(2 * Capacity - 1)
        End If
        ' Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
        For j As Integer = _size To index + 1 Step -1
            _items(j) = _items(j - 1)
        Next
        _items(index) = value
        _size += 1
    End Sub

    Public Function Remove(index As Integer) As T
        Dim value As T = Item(index)
        For j As Integer = index To _size - 2
            _items(j) = _items(j + 1)
        Next
        _size -= 1
        ' Referencja w wolnej komórce blokowałaby odśmiecanie.
        _items(_size) = Nothing
        If Capacity > 1 AndAlso _size <= Capacity \ 4 Then
            ReDim Preserve _items(Capacity \ 2 - 1)
        End If
        Return value
    End Function

    Public Function ToArray() As T()
        Return _items.Take(_size).ToArray()
    End Function

    Private Shared Sub CheckIndex(index As Integer, maxIndex As Integer)
        If index < 0 OrElse index > maxIndex Then
            Throw New ArgumentOutOfRangeException(NameOf(index))
        End If
    End Sub
End Class

Module Program
    Sub RunCommand(numbers As DynamicArray(Of Long), tokens As String())
        Select Case tokens(0)
            Case "append"
                numbers.Append(Long.Parse(tokens(1)))
            Case "insert"
                numbers.Insert(Integer.Parse(tokens(1)), Long.Parse(tokens(2)))
            Case "set"
                numbers(Integer.Parse(tokens(1))) = Long.Parse(tokens(2))
            Case "remove"
                Console.WriteLine(numbers.Remove(Integer.Parse(tokens(1))))
            Case "get"
                Console.WriteLine(numbers(Integer.Parse(tokens(1))))
        End Select
    End Sub

    Sub Main()
        Dim numbers As New DynamicArray(Of Long)
        Dim commandCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To commandCount
            Try
                RunCommand(numbers, Console.ReadLine().Split())
            Catch ex As ArgumentOutOfRangeException
                Console.WriteLine("BRAK")
            End Try
        Next
        Console.WriteLine($"{numbers.Size} {numbers.Capacity}")
        Console.WriteLine(String.Join(" ", numbers.ToArray()))
    End Sub
End Module
