' Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
' Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
' Wyjście: dla każdego klucza jego serwer albo BRAK.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Text

Class HashRing
    Private Structure Point
        Implements IComparable(Of Point)

        Public Position As Long
        Public Server As String

        Public Function CompareTo(other As Point) As Integer _
            Implements IComparable(Of Point).CompareTo
            If Position <> other.Position Then
                Return Position.CompareTo(other.Position)
            End If
            Return String.CompareOrdinal(Server, other.Server)
        End Function
    End Structure

    Private Const FnvOffset As Long = 2166136261
    Private Const FnvPrime As Long = 16777619
    Private Const MixMultiplier As Long = &H45D9F3B
    Private Const RingSize As Long = 1L << 32

    Private ReadOnly _pointsPerServer As Integer
    Private ReadOnly _points As New List(Of Point)

    Public Sub New(pointsPerServer As Integer)
        _pointsPerServer = pointsPerServer
    End Sub

    Public Sub AddServer(server As String)
        ' Ponowne dodanie serwera nie powinno powielić jego punktów.
        RemoveServer(server)
        For i As Integer = 0 To _pointsPerServer - 1
            Dim position As Long = HashText($"{server}:{i}")
            _points.Add(New Point With {.Position = position, .Server = server})
        Next
        _points.Sort()
    End Sub

    Public Sub RemoveServer(server As String)
        _points.RemoveAll(Function(point) point.Server = server)
    End Sub

    Public Function FindServer(key As String) As String
        If _points.Count = 0 Then
            Return Nothing
        End If
        ' Punktu z pustą nazwą nie ma, więc wynikiem wyszukiwania jest
        ' zanegowany bitowo indeks pierwszego większego punktu.
        Dim target As New Point With {.Position = HashText(key), .Server = ""}
        Dim index As Integer = Not _points.BinarySearch(target)
        Return _points(index Mod _points.Count).Server
    End Function

    Private Shared Function HashText(text As String) As Long
        Dim hash As Long = FnvOffset
        For Each value As Byte In Encoding.UTF8.GetBytes(text)
            hash = (hash Xor value) * FnvPrime Mod RingSize
        Next
        ' Bez mieszania punkty jednego serwera leżałyby blisko siebie.
        hash = (hash Xor (hash >> 16)) * MixMultiplier Mod RingSize
        hash = (hash Xor (hash >> 16)) * MixMultiplier Mod RingSize
        Return hash Xor (hash >> 16)
    End Function
End Class

Module Program
    Sub Main()
        Dim header As String() = Console.ReadLine().Split()
        Dim ring As New HashRing(Integer.Parse(header(0)))
        For i As Integer = 1 To Integer.Parse(header(1))
            Dim tokens As String() = Console.ReadLine().Split()
            Select Case tokens(0)
                Case "+"
                    ring.AddServer(tokens(1))
                Case "-"
                    ring.RemoveServer(tokens(1))
                Case "?"
                    Console.WriteLine(If(ring.FindServer(tokens(1)), "BRAK"))
            End Select
        Next
    End Sub
End Module
